export const sizes = { touchTarget: 44, header: 56, tabBar: 64, maxContentWidth: 560 };
