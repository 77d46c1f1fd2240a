export const radii = { card: 16, button: 12, input: 10, chip: 6, pill: 20, round: 999 };
