import { MAX_MESSAGE_LENGTH, countCharacters, parseMessageBody } from '@quickfire/domain';
import { StyleSheet } from 'react-native';
import { IconButton } from 'components/IconButton';
import { Column, Row } from 'components/layout';
import { TextField } from 'components/TextField';
import { useDiscardGuard } from 'hooks/useDiscardGuard';
import { useFieldForm } from 'hooks/useFieldForm';
import { RADII } from 'theme';

const COUNTER_THRESHOLD = 0.8 * MAX_MESSAGE_LENGTH;

export function Composer({ onSend }) {
  const form = useFieldForm({
    parse: parseMessageBody,
    async onSubmit({ body }) {
      await onSend(body);
      form.changeText('');
    },
  });
  const length = countCharacters(form.text.trim());
  useDiscardGuard(length > 0, { title: 'Discard your message?' });

  return (
    <Row gap={10} style={styles.composer}>
      <Column isFlexible>
        <TextField
          {...form.fieldProps}
          label="Message"
          placeholder="Ask your trainer"
          hint={length > COUNTER_THRESHOLD ? `${length}/${MAX_MESSAGE_LENGTH}` : null}
          multiline
          frameStyle={styles.field}
        />
      </Column>
      <IconButton
        label="Send"
        icon="arrow-up"
        tone={length > 0 ? 'filled' : 'muted'}
        size={48}
        disabled={length === 0}
        onPress={form.submit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  field: { minHeight: 48, borderRadius: RADII.heroCard },
});
