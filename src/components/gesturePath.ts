import type {RecordingPoint} from '../types/recording';

interface PathBounds {
  width: number;
  height: number;
  /** Margin on every side, which keeps the stroke inside the view. */
  inset?: number;
}

/**
 * Returns SVG path data with one subpath per touch. Each subpath starts with a
 * zero-length line, so a stationary touch is drawn as a dot by a round line cap.
 */
export function buildGesturePath(
  points: readonly RecordingPoint[],
  {width, height, inset = 0}: PathBounds,
): string {
  const commands: string[] = [];
  let wasTouching = false;
  for (const point of points) {
    if (point.touching) {
      const x = inset + point.x * (width - 2 * inset);
      const y = inset + (1 - point.y) * (height - 2 * inset);
      const coordinates = `${x.toFixed(1)} ${y.toFixed(1)}`;
      if (!wasTouching) {
        commands.push(`M${coordinates}`);
      }
      commands.push(`L${coordinates}`);
    }
    wasTouching = point.touching;
  }
  return commands.join('');
}

/** Returns the lifts and the first point of each touch, whose path is one dot per touch. */
export function selectTouchDowns(
  points: readonly RecordingPoint[],
): RecordingPoint[] {
  return points.filter(
    (point, index) => !point.touching || !points[index - 1]?.touching,
  );
}
