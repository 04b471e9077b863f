import { SIGNATURE_PEN_WIDTH, strokesToPath, type Stroke } from '@sayslip/core';
import {
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Notice, radius, space, Text, themedStyles, useTheme } from '../../ui';
import { fitPadView, pointOn, type PadView } from './padView';

// Closer points add size but no shape.
const LEAST_STEP_UNITS = 2;

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.placeholder,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  problem: { padding: space.sm },
  underLine: {
    minHeight: '30%',
    marginHorizontal: space.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.faintInk,
  },
  ink: { flex: 1, pointerEvents: 'none' },
}));

export function SignatureInk({
  path,
  viewBox,
}: {
  path: string;
  viewBox: string;
}): ReactElement {
  return (
    <View style={useStyles().ink}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path
          d={path}
          fill="none"
          stroke={useTheme().colors.ink}
          strokeWidth={SIGNATURE_PEN_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface Props {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
  /** Printed under the signing line. */
  wording: string;
  /** Shown on the paper, so that it comes and goes without resizing the pad under the pen. */
  problem: string | undefined;
}

export function SignaturePad({
  strokes,
  onChange,
  wording,
  problem,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [view, setView] = useState<PadView | null>(null);

  function extendStroke(touch: { x: number; y: number }): void {
    if (!view) return;
    const point = pointOn(view, touch);
    onChange(drawn => {
      const stroke = drawn.at(-1) ?? [];
      const [x, y] = stroke.at(-1) ?? point;
      return Math.hypot(point[0] - x, point[1] - y) < LEAST_STEP_UNITS
        ? drawn
        : [...drawn.slice(0, -1), [...stroke, point]];
    });
  }

  const pen = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin(touch) {
      if (!view) return;
      const point = pointOn(view, touch);
      onChange(drawn => [...drawn, [point]]);
    },
    onActivate: extendStroke,
    onUpdate: extendStroke,
  });

  return (
    <View style={styles.paper}>
      <View style={styles.problem}>
        {problem !== undefined && <Notice tone="bad" text={problem} />}
      </View>
      <View style={styles.underLine}>
        <Text
          variant="small"
          color="faintInk"
          centered
          numberOfLines={4}
          maxFontSizeMultiplier={1.3}
        >
          {wording}
        </Text>
      </View>
      <GestureDetector gesture={pen}>
        <View
          role="img"
          accessible
          aria-label={t('sign.pad')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0 && layout.height > 0)
              setView(fitPadView(layout, strokes));
          }}
        >
          {view && strokes.length > 0 && (
            <SignatureInk
              path={strokesToPath(strokes)}
              viewBox={`${view.left} ${view.top} ${view.width} ${view.height}`}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
