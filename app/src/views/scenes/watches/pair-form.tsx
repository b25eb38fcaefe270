import { zodResolver } from '@hookform/resolvers/zod';
import { watchCodeSchema } from '@route-crew/core/watch/pairing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { api } from '~/lib/react-query/api';
import { showToast } from '~/store/toast';
import { Button } from '~/views/components/button';
import { FormInput } from '~/views/components/form-input';
import { MutationBanner } from '~/views/components/retry-banner';

export function PairForm() {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  // A code keeps its id, so that sending it again finds the watch that it paired.
  const [ids] = useState(() => new Map<string, string>());
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(watchCodeSchema),
    defaultValues: { code: '' },
  });
  const pair = api.useMutation('post', '/me/watches', {
    onSuccess: () => {
      showToast(t('Watch paired.'));
      reset();
    },
  });
  const submit = handleSubmit(({ code }) => {
    if (!ids.has(code)) ids.set(code, randomUUID());
    pair.mutate({ body: { code, id: ids.get(code) } });
  });

  return (
    <View
      style={{
        gap: space.m,
        padding: space.m,
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderColor: colors.border,
      }}
    >
      <FormInput
        control={control}
        name="code"
        label={t('Code on the watch')}
        hint={t(
          'Open Route Crew on your own watch. Never enter a code that someone sent you.',
        )}
        invalid={t('Enter the 8 digits that the watch shows.')}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={() => void submit()}
      />
      <MutationBanner mutation={pair} />
      <Button
        label={t('Pair')}
        busy={pair.isPending}
        onPress={() => void submit()}
      />
    </View>
  );
}
