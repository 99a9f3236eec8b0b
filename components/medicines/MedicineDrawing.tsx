import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MedicineForm } from '@/lib/core/domain/medicines/medicine';
import { DRAWING_COLORS } from '@/lib/theme/drawingColors';
import { BORDER_RADIUS } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

const GRID_SIZE = 48;

/** A rounded rectangle, in units of a square grid with sides of `GRID_SIZE`. */
interface Shape {
  frame: [left: number, top: number, width: number, height: number];
  radii: [top: number, bottom: number];
  color: keyof typeof DRAWING_COLORS;
}

const DRAWINGS: Record<MedicineForm, { rotationDegrees?: number; shapes: Shape[] }> = {
  tablet: {
    shapes: [
      { frame: [11, 11, 26, 26], radii: [13, 13], color: 'white' },
      { frame: [15, 23.5, 18, 1], radii: [0, 0], color: 'outline' },
    ],
  },
  capsule: {
    rotationDegrees: 45,
    shapes: [
      { frame: [17.5, 8, 13, 16], radii: [6.5, 0], color: 'coral' },
      { frame: [17.5, 24, 13, 16], radii: [0, 6.5], color: 'white' },
    ],
  },
  liquid: {
    shapes: [
      { frame: [20.5, 12, 7, 5], radii: [0, 0], color: 'amber' },
      { frame: [15, 16, 18, 24], radii: [6, 3], color: 'amber' },
      { frame: [18.5, 8, 11, 6], radii: [2, 1], color: 'white' },
      { frame: [18, 24, 12, 10], radii: [1, 1], color: 'white' },
    ],
  },
  injection: {
    rotationDegrees: 45,
    shapes: [
      { frame: [23.4, 34, 1.2, 11], radii: [0, 0], color: 'outline' },
      { frame: [22.75, 6, 2.5, 8], radii: [0, 0], color: 'outline' },
      { frame: [19.5, 5, 9, 2], radii: [1, 1], color: 'outline' },
      { frame: [19, 13, 10, 22], radii: [0, 3], color: 'white' },
      { frame: [21, 22, 6, 11], radii: [0, 1.5], color: 'blue' },
      { frame: [16.5, 12, 15, 2], radii: [1, 1], color: 'outline' },
    ],
  },
  inhaler: {
    shapes: [
      { frame: [14.5, 8, 9, 10], radii: [3, 0], color: 'white' },
      { frame: [28, 30, 9, 9], radii: [2, 2], color: 'white' },
      { frame: [12.5, 15, 13, 24], radii: [1.5, 4], color: 'blue' },
      { frame: [12.5, 29, 19, 11], radii: [2, 3], color: 'blue' },
    ],
  },
  drops: {
    rotationDegrees: 45,
    shapes: [
      { frame: [14.5, 14.5, 22, 22], radii: [11, 11], color: 'blue' },
      { frame: [14.5, 14.5, 11, 11], radii: [0, 0], color: 'blue' },
    ],
  },
  other: {
    shapes: [
      { frame: [14, 15, 20, 24], radii: [0, 4], color: 'sage' },
      { frame: [12, 9, 24, 7], radii: [2, 2], color: 'white' },
      { frame: [17.5, 22, 13, 10], radii: [1, 1], color: 'white' },
    ],
  },
};

/** Decorative: the text beside it names the medicine. */
export function MedicineDrawing({ form, size }: { form: MedicineForm; size: number }): ReactNode {
  const { rotationDegrees = 0, shapes } = DRAWINGS[form];
  const scale = size / GRID_SIZE;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: useColors().surface }]}
    >
      <View style={{ width: size, height: size, transform: [{ rotate: `${rotationDegrees}deg` }] }}>
        {shapes.map(
          ({ frame: [left, top, width, height], radii: [topRadius, bottomRadius], color }, shapeIndex) => (
            <View
              key={shapeIndex}
              style={[
                styles.shape,
                color === 'white' && styles.outlinedShape,
                {
                  left: left * scale,
                  top: top * scale,
                  width: width * scale,
                  height: height * scale,
                  borderTopLeftRadius: topRadius * scale,
                  borderTopRightRadius: topRadius * scale,
                  borderBottomLeftRadius: bottomRadius * scale,
                  borderBottomRightRadius: bottomRadius * scale,
                  backgroundColor: DRAWING_COLORS[color],
                },
              ]}
            />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: BORDER_RADIUS, overflow: 'hidden' },
  shape: { position: 'absolute' },
  outlinedShape: { borderWidth: 1, borderColor: DRAWING_COLORS.outline },
});
