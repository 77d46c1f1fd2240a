import { StyleSheet } from 'react-native';
import type { Card } from '../../domain/card';
import { layout, spacing } from '../../theme';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';

interface CardToolbarProps {
  card: Card;
  isSpeaking: boolean;
  /** Disables the buttons that would reveal the answer to a test question. */
  isAnswerHidden?: boolean;
  onToggleFavourite: () => void;
  onToggleFlag: () => void;
  onToggleSpeech: () => void;
  onShare: () => void;
  /** The editor omits these two, since it holds the comment and the text itself. */
  onComment?: () => void;
  onEdit?: () => void;
}

export function CardToolbar({ card, isSpeaking, isAnswerHidden, ...handlers }: CardToolbarProps) {
  return (
    <Row
      gap="none"
      role="toolbar"
      aria-label="Card actions"
      style={[layout.column, styles.toolbar]}
    >
      <IconButton
        name="heart"
        label={card.isFavourite ? 'Remove favourite' : 'Favourite'}
        color={card.isFavourite ? 'purple' : 'heading'}
        isFilled={card.isFavourite}
        onPress={handlers.onToggleFavourite}
      />
      <IconButton
        name="flag"
        label={card.isFlagged ? 'Remove flag' : 'Flag'}
        color={card.isFlagged ? 'red' : 'heading'}
        isFilled={card.isFlagged}
        onPress={handlers.onToggleFlag}
      />
      <IconButton
        name={isSpeaking ? 'volumeX' : 'volume2'}
        label={isSpeaking ? 'Stop speaking' : 'Speak'}
        color={isSpeaking ? 'blue' : 'heading'}
        onPress={handlers.onToggleSpeech}
      />
      {handlers.onComment && (
        <IconButton
          name="messageSquare"
          label="Comment"
          disabled={isAnswerHidden}
          onPress={handlers.onComment}
        />
      )}
      {handlers.onEdit && (
        <IconButton
          name="pencil"
          label="Edit"
          disabled={isAnswerHidden}
          onPress={handlers.onEdit}
        />
      )}
      <IconButton
        name="share2"
        label="Share"
        disabled={isAnswerHidden}
        onPress={handlers.onShare}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-evenly', paddingVertical: spacing.xs },
});
