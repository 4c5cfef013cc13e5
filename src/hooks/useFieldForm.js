import { useState } from 'react';
import { getErrorMessage } from 'format/errors';
import { useAction } from './useAction';

/**
 * The state of a form with one text field. `parse` is a domain parser, and `onSubmit` receives its
 * result. An error of either appears beside the field, and the text stays.
 */
export function useFieldForm({ initialText = '', parse, onSubmit }) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  const [submitText, isSubmitting] = useAction(
    async (submittedText) => {
      const result = parse(submittedText);
      setError(result.error ?? null);
      if (!result.error) await onSubmit(result);
    },
    { onError: (submitError) => setError(getErrorMessage(submitError)) },
  );

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  return {
    fieldProps: { value: text, error, onChangeText: changeText },
    text,
    changeText,
    submitText,
    submit: () => submitText(text),
    isSubmitting,
  };
}
