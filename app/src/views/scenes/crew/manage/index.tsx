import type { MemberStatus } from '@route-crew/core/crew/crew';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import type { Crew } from '~/lib/react-query/crew-types';
import { Chip } from '~/views/components/chip';
import { Members } from './members';
import { Posts } from './posts';

export function Manage({ crew }: { crew: Crew }) {
  const { t } = useTranslation();
  const { space, column } = useTheme();
  const [shown, setShown] = useState<MemberStatus | 'posts'>(
    crew.pendingCount ? 'pending' : 'active',
  );
  const lists = [
    { name: 'pending', label: t('Join requests') },
    { name: 'active', label: t('Members') },
    { name: 'posts', label: t('Posts') },
    { name: 'removed', label: t('Removed') },
  ] as const;
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('Manage')}
        style={{
          width: '100%',
          maxWidth: column,
          alignSelf: 'center',
          flexDirection: 'row',
          flexWrap: 'wrap',
          columnGap: space.xs,
          paddingHorizontal: space.s,
        }}
      >
        {lists.map(({ name, label }) => (
          <Chip
            key={name}
            role="radio"
            label={label}
            selected={name === shown}
            onPress={() => setShown(name)}
          />
        ))}
      </View>
      {shown === 'posts' ? (
        <Posts crewId={crew.id} />
      ) : (
        <Members key={shown} crew={crew} status={shown} />
      )}
    </>
  );
}
