export interface CurvePoint {
  x: number;
  y: number;
}

/** Splits `points` at each null into runs of consecutive points. */
function splitAtGaps(points: (CurvePoint | null)[]): CurvePoint[][] {
  const runs: CurvePoint[][] = [[]];
  for (const point of points) {
    if (point) runs.at(-1)?.push(point);
    else runs.push([]);
  }
  return runs;
}

/** The rise per step at a point. It is 0 at a peak or trough, so the curve never overshoots. */
function getTangent(run: CurvePoint[], index: number, point: CurvePoint): number {
  const riseBefore = point.y - (run[index - 1] ?? point).y;
  const riseAfter = (run[index + 1] ?? point).y - point.y;
  if (riseBefore * riseAfter <= 0) return 0;
  return (2 * riseBefore * riseAfter) / (riseBefore + riseAfter);
}

function buildLinePath(run: CurvePoint[]): string {
  const commands = run.map((point, index) => {
    const previous = run[index - 1];
    if (!previous) return `M${point.x} ${point.y}`;
    const third = (point.x - previous.x) / 3;
    const firstControlY = previous.y + getTangent(run, index - 1, previous) / 3;
    const secondControlY = point.y - getTangent(run, index, point) / 3;
    return `C${previous.x + third} ${firstControlY} ${point.x - third} ${secondControlY} ${point.x} ${point.y}`;
  });
  return commands.join('');
}

/**
 * SVG paths of a smooth line through evenly spaced `points`, and of the area between that line and
 * `baselineY`. A null point breaks both.
 */
export function buildCurvePaths(points: (CurvePoint | null)[], baselineY: number) {
  const runs = splitAtGaps(points).filter((run) => run.length > 1);
  return {
    line: runs.map(buildLinePath).join(''),
    area: runs.map((run) => `${buildLinePath(run)}V${baselineY}H${run[0]?.x}Z`).join(''),
  };
}
