import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { space, themedStyles, useWindowShape } from './theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  cell: { flexShrink: 1, maxWidth: '100%' },
});

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  fill,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && { gap: space[gap] },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  top?: boolean;
  wrap?: boolean;
  spread?: boolean;
}

export function Row({
  gap = 'sm',
  top,
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[
        styles.row,
        top && styles.top,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

/** Part of a wrapping row. Its least width grows with the system's text size. */
export function Cell({
  least,
  grow = 1,
  children,
}: {
  least: number;
  grow?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      style={[
        styles.cell,
        { flexBasis: least * useWindowDimensions().fontScale, flexGrow: grow },
      ]}
    >
      {children}
    </View>
  );
}

interface PanesProps {
  first: ReactNode;
  second: ReactNode;
  /** Puts the second on top where they are stacked. */
  secondLeads?: boolean;
}

/** Side by side on a wide window, and otherwise one above the other. */
export function Panes({
  first,
  second,
  secondLeads,
}: PanesProps): ReactElement {
  const { wide } = useWindowShape();
  const panes = [first, second].map((pane, place) => (
    <Stack key={place} fill={wide}>
      {pane}
    </Stack>
  ));
  return (
    <Stack style={wide && [styles.row, styles.top]}>
      {secondLeads && !wide ? panes.reverse() : panes}
    </Stack>
  );
}

const useRuleStyles = themedStyles(({ colors }) => ({
  rule: { height: 1, backgroundColor: colors.rule },
}));

export function Rule(): ReactElement {
  return <View style={useRuleStyles().rule} />;
}
