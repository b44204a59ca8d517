import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { DiscardGuard } from '../components/DiscardGuard';
import {
  AppBar,
  Button,
  ButtonRow,
  GroupLabel,
  ListGroup,
  ListItem,
  Screen,
  ScreenFooter,
  ScrollColumn,
  TextField,
} from '../components/ui';
import {
  parsePastedQuestions,
  type ParsedQuestions,
} from '../forms/pasting/parsePastedQuestions';
import {
  getParsedDraftError,
  getPastedLengthError,
} from '../forms/pasting/pasteErrors';
import { usePasteFromClipboard } from '../hooks/usePasteFromClipboard';

// A long text scrolls inside the field, which stays short enough to fit above the keyboard.
const FIELD_HEIGHT_RATIO = 0.34;

const EXAMPLE_TEXT = `For example:

1. Which planet is largest? (2 pts)
a) Mars
b) Jupiter *

2. True or false: ice floats.
Answer: True`;

interface Props {
  onBack: () => void;
  onParsed: (parsed: ParsedQuestions) => void;
}

export function PasteQuestionsScreen({ onBack, onParsed }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const hasText = text.trim() !== '';
  const pasteText = usePasteFromClipboard(pastedText =>
    changeText(hasText ? `${text}\n\n${pastedText}` : pastedText),
  );

  function changeText(changedText: string): void {
    const lengthError = getPastedLengthError(changedText);
    setError(lengthError);
    if (lengthError === null) {
      setText(changedText);
    }
  }

  function submitText(): void {
    const parsed = parsePastedQuestions(text);
    const draftError = getParsedDraftError(parsed.draft);
    setError(draftError);
    if (draftError === null) {
      Keyboard.dismiss();
      onParsed(parsed);
    }
  }

  return (
    <Screen>
      <AppBar title="Paste questions" onBack={onBack} />
      <ScrollColumn>
        <TextField
          label="Your questions"
          placeholder={EXAMPLE_TEXT}
          value={text}
          onChangeText={changeText}
          error={error}
          multiline
          autoCorrect={false}
          style={{ height: height * FIELD_HEIGHT_RATIO }}
        />
        <GroupLabel>Paste it as it is</GroupLabel>
        <ListGroup>
          <ListItem
            icon={List}
            title="Options"
            detail="After a), A., (a), a dash or a bullet"
          />
          <ListItem
            icon={CircleCheck}
            title="Correct answers"
            detail="A * or a tick, an “Answer: B” line, or an answer key at the end"
          />
          <ListItem
            icon={Award}
            title="Points"
            detail="“(2 pts)” after the question"
          />
        </ListGroup>
      </ScrollColumn>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Paste"
            icon={ClipboardPaste}
            variant={hasText ? 'secondary' : 'primary'}
            isFlexible
            onPress={pasteText}
          />
          <Button
            label="Continue"
            isFlexible
            isDisabled={!hasText}
            onPress={submitText}
          />
        </ButtonRow>
      </ScreenFooter>
      <DiscardGuard
        isDirty={hasText}
        title="Discard these questions?"
        message="The text in this box will be lost."
      />
    </Screen>
  );
}
