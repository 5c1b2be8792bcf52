import { View } from 'react-native';

import { FactRow } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { tints } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/account';

/** What the editor cannot change, so that nobody looks for a way. */
export function AdminFacts() {
  const { me } = useAccount();
  return (
    <View className={`rounded-card border ${tints.soft}`}>
      <View className="flex-row items-center gap-1.5 px-3.5 pt-3.5">
        <Icon name="lock-closed-outline" size={14} color={colors.ink.soft} />
        <SectionTitle>Set by your administrator</SectionTitle>
      </View>
      <FactRow label="Employee number" value={me.employeeNo} />
      <FactRow label="Department" value={me.department || 'Not set'} />
      <FactRow label="Position" value={me.position || 'Not set'} />
      <FactRow label="E-mail" value={me.email} />
      <FactRow label="Approver" value={me.approver?.fullName ?? 'Not assigned'} />
    </View>
  );
}
