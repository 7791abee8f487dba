import {
  CARD_HEIGHT,
  CARD_WIDTH,
  describeLifespan,
  type FamilyGraph,
  layOutTree,
  type PersonData,
  type TreeCard,
  type TreeLine,
} from '@vault/core/tree';
import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Badge, formatCount, RADIUS, SPACING, Text, useTheme } from '../../ui';
import { PanZoomView } from './pan-zoom-view';
import { Portrait } from './portrait';

const LINE_WIDTH = 2;

/** One view for each line: Android draws an SVG into a bitmap, and one as large as the tree would exhaust memory. */
function Connector({ line: { x, y, width, height, isDashed } }: { line: TreeLine }) {
  const color = useTheme().colors.borderStrong;
  const inset = LINE_WIDTH / 2;
  const size = { width: width + LINE_WIDTH, height: height + LINE_WIDTH };
  return (
    <View style={[styles.line, size, { left: x - inset, top: y - inset }, !isDashed && { backgroundColor: color }]}>
      {isDashed && (
        <Svg {...size}>
          <Line
            x1={inset}
            y1={inset}
            x2={inset + width}
            y2={inset + height}
            stroke={color}
            strokeWidth={LINE_WIDTH}
            strokeDasharray="5 4"
          />
        </Svg>
      )}
    </View>
  );
}

interface PersonCardProps {
  card: TreeCard;
  person: PersonData;
  isFocus: boolean;
  onPress: () => void;
}

/** The card has a fixed size, so its text follows the zoom instead of the system's text size. */
function PersonCard({ card: { personId, x, y, hiddenRelativeCount }, person, isFocus, onPress }: PersonCardProps) {
  const { colors } = useTheme();
  const lifespan = describeLifespan(person);
  const hiddenText = hiddenRelativeCount > 0 && formatCount(hiddenRelativeCount, 'more relative');
  return (
    <Pressable
      role="button"
      aria-label={[person.name, lifespan, hiddenText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        { left: x - CARD_WIDTH / 2, top: y - CARD_HEIGHT / 2 },
        { backgroundColor: pressed ? colors.surfacePressed : colors.surface },
        isFocus ? { borderWidth: 2, borderColor: colors.primary } : { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      <Portrait personId={personId} />
      <Text variant="label" align="center" numberOfLines={2} allowFontScaling={false} style={styles.name}>
        {person.name}
      </Text>
      {lifespan ? (
        <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.lifespan}>
          {lifespan}
        </Text>
      ) : null}
      {hiddenText && (
        <View style={styles.badge}>
          <Badge label={`+${hiddenRelativeCount}`} />
        </View>
      )}
    </Pressable>
  );
}

interface TreeDrawingProps {
  graph: FamilyGraph;
  focusId: string;
  onPressPerson: (personId: string) => void;
}

export const TreeDrawing = memo(function TreeDrawing({ graph, focusId, onPressPerson }: TreeDrawingProps) {
  const { cards, lines, width, height } = useMemo(() => layOutTree(graph, focusId), [graph, focusId]);
  const focus = cards.find(({ personId }) => personId === focusId) ?? { x: width / 2, y: height / 2 };
  return (
    <PanZoomView width={width} height={height} focus={focus}>
      {lines.map((line, index) => (
        <Connector key={index} line={line} />
      ))}
      {cards.map((card) => {
        const { personId } = card;
        const person = graph.get(personId);
        return (
          person && (
            <PersonCard
              key={personId}
              card={card}
              person={person.data}
              isFocus={personId === focusId}
              onPress={() => onPressPerson(personId)}
            />
          )
        );
      })}
    </PanZoomView>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none' },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { marginTop: SPACING.xs, userSelect: 'none' },
  lifespan: { userSelect: 'none' },
  badge: { position: 'absolute', top: -SPACING.sm, right: -SPACING.sm },
});
