import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './use-choice';
import { useNavigation } from './use-navigation';

/** Asks before a screen closes on input that has not been saved. */
export function useDiscardQuestion(hasUnsaved: boolean, title: string): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (await confirm({ title, label: t('Discard'), destructive: true }))
      navigation.dispatch(data.action);
  });
}
