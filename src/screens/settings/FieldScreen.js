import { Button } from 'components/Button';
import { ScreenHeader } from 'components/headers';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Text } from 'components/Text';
import { useDiscardGuard } from 'hooks/useDiscardGuard';
import { useFieldForm } from 'hooks/useFieldForm';

/** A setting with one text field, `Field`. It closes once `onSave` has taken `parse`'s result. */
export function FieldScreen({
  title,
  description,
  Field,
  initialText = '',
  parse,
  onSave,
  children,
}) {
  const form = useFieldForm({
    initialText,
    parse,
    async onSubmit(result) {
      await onSave(result);
      closeAfterSave();
    },
  });
  const closeAfterSave = useDiscardGuard(form.text !== initialText);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <ScrollContent gap={16}>
        <Field {...form.fieldProps} autoFocus onSubmitEditing={form.submit} />
        {description && (
          <Text variant="bodySmall" color="onSurfaceMuted">
            {description}
          </Text>
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}
