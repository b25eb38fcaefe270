import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from './use-theme';

interface Choice {
  label: string;
  destructive?: boolean;
  onPress: () => void;
}

interface Question {
  title?: string;
  message?: string;
  cancelLabel?: string;
  onCancel?: () => void;
}

/** Opens an action sheet. */
export function useChoice() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const { colors, column } = useTheme();

  return useCallback(
    (
      choices: Choice[],
      { title, message, cancelLabel, onCancel }: Question = {},
    ) =>
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [
            ...choices.map(({ label }) => label),
            cancelLabel ?? t('Cancel'),
          ],
          cancelButtonIndex: choices.length,
          destructiveButtonIndex: choices.flatMap(({ destructive }, i) =>
            destructive ? [i] : [],
          ),
          useModal: true,
          destructiveColor: colors.danger,
          containerStyle: {
            backgroundColor: colors.surface,
            width: '100%',
            maxWidth: column,
            alignSelf: 'center',
          },
          textStyle: { color: colors.text },
          titleTextStyle: {
            color: colors.text,
            fontSize: 17,
            fontWeight: '700',
          },
          messageTextStyle: { color: colors.muted },
        },
        index => (choices[index ?? choices.length]?.onPress ?? onCancel)?.(),
      ),
    [showActionSheetWithOptions, t, colors, column],
  );
}

/** Asks one question, and resolves to whether the user agreed. */
export function useConfirm() {
  const choose = useChoice();
  return useCallback(
    ({
      label,
      destructive,
      ...question
    }: Omit<Choice, 'onPress'> & Omit<Question, 'onCancel'>) =>
      new Promise<boolean>(resolve =>
        choose([{ label, destructive, onPress: () => resolve(true) }], {
          ...question,
          onCancel: () => resolve(false),
        }),
      ),
    [choose],
  );
}
