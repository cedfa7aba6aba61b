import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

interface MenuSectionProps {
  title?: string;
  /** MenuRow elements. */
  children: ReactNode;
}

export function MenuSection({ title, children }: MenuSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { padding: 0 },
});
