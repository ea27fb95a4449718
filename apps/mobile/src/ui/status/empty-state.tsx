import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { Icon, type IconComponent } from '../icon';
import type { Action } from './notice';
import { Text } from '../text';
import { SPACING } from '../theme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon icon={icon} color="textMuted" size={32} />
      <Text variant="strong" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: SPACING.sm },
});
