import { usePreventRemove } from '@react-navigation/native';
import { pointSchema, type Point } from '@route-crew/core/geo/point';
import { XP_FOR_SPOT } from '@route-crew/core/xp/amounts';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/hooks/use-choice';
import { useNavigation, useParams } from '~/hooks/use-navigation';
import { api } from '~/lib/react-query/api';
import { showToast } from '~/store/toast';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { PlacePicker } from '~/views/components/place-picker';
import { RetryBanner } from '~/views/components/retry-banner';
import { Screen } from '~/views/components/screen';
import { SpotFields, useSpotForm } from '~/views/components/spot-form/fields';

export function AddSpotScene() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const params = useParams<'AddSpot'>();
  const near = pointSchema.safeParse({
    lat: Number(params?.lat),
    lng: Number(params?.lng),
  }).data;
  const [id] = useState(randomUUID);
  const [place, setPlace] = useState<Point>();
  const form = useSpotForm();
  const { kind, name } = useWatch({ control: form.control });
  const create = api.useMutation('post', '/spots');

  usePreventRemove(!!name && !create.isSuccess, async ({ data }) => {
    const discard = {
      title: t('Discard this spot?'),
      label: t('Discard'),
      destructive: true,
    };
    if (await confirm(discard)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!create.isSuccess) return;
    showToast(t('Spot added. +{{xp}} XP', { xp: XP_FOR_SPOT }));
    navigation.goBack();
  }, [create.isSuccess, navigation, t]);

  const submit = form.handleSubmit(details => {
    if (place) create.mutate({ body: { id, ...details, ...place } });
  });

  return (
    <Screen
      padded
      footer={
        <>
          <RetryBanner error={create.error} onRetry={submit} />
          <Button
            label={t('Save spot')}
            busy={create.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Card>
        <PlacePicker
          label={t('Where is it?')}
          hint={t(
            'Tap the map to place the pin. Every runner will see this spot.',
          )}
          error={
            form.formState.isSubmitted && !place
              ? t('Tap the map to place the pin.')
              : undefined
          }
          marker={kind}
          near={near}
          height={300}
          value={place}
          onChange={setPlace}
        />
        <SpotFields form={form} />
      </Card>
    </Screen>
  );
}
