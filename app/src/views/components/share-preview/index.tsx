import {
  checkFrontDoor,
  FRONT_DOOR_M,
  trimFrontDoor,
} from '@route-crew/core/course/front-door';
import type { SpotKind } from '@route-crew/core/course/spot';
import type { CourseShape } from '@route-crew/core/course/trim';
import { lengthM } from '@route-crew/core/geo/line';
import { toLatLng, type Point } from '@route-crew/core/geo/point';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/hooks/use-format';
import { useTheme } from '~/hooks/use-theme';
import { useUser } from '~/hooks/use-user';
import { Banner } from '../banner';
import { Button } from '../button';
import { RouteMap } from '../map';
import { cameraAround } from '../map/cameras';
import { endMarkers, spotMarkers } from '../map/course-markers';
import { Sheet } from '../sheet';
import { SwitchRow } from '../switch-row';
import { Text } from '../text';

type NamedSpot = Point & { kind: SpotKind; name: string };

interface Props<Spot extends NamedSpot> {
  title: string;
  description?: string | null;
  /** Memoize it: the trim is worked out again for each new object. */
  shape: CourseShape<Spot>;
  /** Names what happens next, such as "Publish". */
  confirmLabel: string;
  /** Given the trimmed course if the author took the trim, else null. The caller saves it. */
  onConfirm: (trimmed: CourseShape<Spot> | null) => void;
  onClose: () => void;
  busy?: boolean;
  /** Stands above the button: who will see it, and a failed save's banner. */
  children?: ReactNode;
}

/** The sheet that an author passes before a course leaves their hands. Mount it to show it. */
export function SharePreview<Spot extends NamedSpot>({
  title,
  description,
  shape,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  children,
}: Props<Spot>) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const format = useFormat();
  const user = useUser();
  const home = user?.homeArea;
  const [wantsTrim, setWantsTrim] = useState(true);

  const { door, trimmed, camera } = useMemo(
    () => ({
      door: checkFrontDoor(shape.polyline, home),
      trimmed: trimFrontDoor(shape, home),
      camera: cameraAround(shape.polyline),
    }),
    [shape, home],
  );
  const trim = wantsTrim ? trimmed : null;
  const shown = trim ?? shape;
  const radius = format.shortDistance(FRONT_DOOR_M);

  return (
    <Sheet
      visible
      flush
      title={t('What others will see')}
      onClose={onClose}
      footer={
        <>
          {children}
          <Button
            label={confirmLabel}
            busy={busy}
            onPress={() => onConfirm(trim)}
          />
        </>
      }
    >
      <RouteMap
        label={t('Map of {{title}}', { title })}
        interactive={false}
        camera={camera}
        lines={[
          ...(trim
            ? [{ id: 'whole', kind: 'muted' as const, points: shape.polyline }]
            : []),
          { id: 'shared', kind: 'route', points: shown.polyline, arrows: true },
        ]}
        markers={[
          ...endMarkers(shown.polyline, t),
          ...spotMarkers(shown.spots, t),
          ...(door && home
            ? [
                {
                  id: 'home',
                  kind: 'home' as const,
                  at: toLatLng(home),
                  label: t('Your home area, which only you see'),
                },
              ]
            : []),
        ]}
        style={{ height: 220 }}
      />
      {door && (
        <Banner
          icon="home"
          tone={trim ? 'success' : 'warning'}
          text={
            trim
              ? t(
                  'This course starts or ends within {{radius}} of your home area. Trimming removes the thin part from the course, with its points, turns and spots.',
                  { radius },
                )
              : t(
                  'This course starts or ends within {{radius}} of your home area. Others could work out where you live.',
                  { radius },
                )
          }
        />
      )}
      {trimmed && (
        <SwitchRow
          title={t('Trim the ends near my home')}
          subtitle={`${format.distance(lengthM(shape.polyline))} → ${format.distance(lengthM(trimmed.polyline))}`}
          value={wantsTrim}
          onChange={setWantsTrim}
        />
      )}
      {door && !trimmed && (
        <Banner
          tone="neutral"
          text={t(
            'Too little would remain after a trim. Move its ends in the editor instead.',
          )}
        />
      )}
      <View style={{ padding: space.m, gap: space.xs }}>
        <Text bold size="lead">
          {title}
        </Text>
        <Text color="muted">
          {format.distance(lengthM(shown.polyline))} · {user?.nickname}
        </Text>
        {description ? <Text numberOfLines={4}>{description}</Text> : null}
        <Text size="small" color="muted">
          {t(
            'Others see the line, its spots and text, and your nickname and tier. They never see your home area or your runs.',
          )}
        </Text>
      </View>
    </Sheet>
  );
}
