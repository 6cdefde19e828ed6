import type { Member } from '@family/core/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { color, size, space } from '@/lib/tokens';

import { campfiresApi } from '../api/campfires-api';
import { membersQuery, putCampfire } from '../api/queries';
import { useChange } from '../hooks/useChange';
import { Awaiting } from './Awaiting';

export function Members({ campfireId }: { campfireId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useQuery(membersQuery(campfireId));
  const change = useChange();
  if (!data) return <Awaiting error={error} />;

  const removal = ({ displayName }: Member): string =>
    t('campfires.removeMember', { name: displayName });

  function remove(member: Member): void {
    change.runIfConfirmed(
      {
        title: removal(member),
        body: t('campfires.removeBody'),
        action: t('campfires.remove'),
        danger: true,
      },
      () => campfiresApi.removeMember(campfireId, member.userId).then(putCampfire),
    );
  }

  return (
    <View>
      {data.members.map((member) => (
        <View key={member.userId} style={styles.row} testID="member">
          <Text style={styles.name}>{member.displayName}</Text>
          {member.role === 'host' ? (
            <Text variant="small" tone="secondary">
              {t('campfires.host')}
            </Text>
          ) : (
            <IconButton
              icon="person-remove-outline"
              label={removal(member)}
              onPress={() => remove(member)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: size.hairline,
    borderBottomColor: color.hairline,
  },
  name: { flex: 1 },
});
