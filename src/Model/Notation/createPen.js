function ignore() {}

function round(number) {
  return Math.round(number * 100) / 100;
}

/**
 * A render context for VexFlow that needs no DOM or canvas. It gathers what is
 * drawn into `ink`: SVG path data to `fill` and to `stroke`, and the box that
 * they cover. Colours and line widths are left to whoever shows the paths.
 */
export function createPen() {
  const ink = {
    fill: '',
    stroke: '',
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
  };
  let path = '';

  function reach(x, y) {
    ink.left = Math.min(ink.left, x);
    ink.right = Math.max(ink.right, x);
    ink.top = Math.min(ink.top, y);
    ink.bottom = Math.max(ink.bottom, y);
    return `${round(x)} ${round(y)}`;
  }

  return {
    ink,
    beginPath() {
      path = '';
    },
    moveTo(x, y) {
      path += `M${reach(x, y)}`;
    },
    lineTo(x, y) {
      path += `L${reach(x, y)}`;
    },
    quadraticCurveTo(x1, y1, x, y) {
      path += `Q${round(x1)} ${round(y1)} ${reach(x, y)}`;
    },
    bezierCurveTo(x1, y1, x2, y2, x, y) {
      path += `C${round(x1)} ${round(y1)} ${round(x2)} ${round(y2)} ${reach(x, y)}`;
    },
    // Only ever asked for whole circles.
    arc(x, y, radius) {
      const half = `A${radius} ${radius} 0 0 0 `;
      const top = reach(x, y - radius);
      path += `M${top}${half}${reach(x, y + radius)}${half}${top}`;
    },
    closePath() {
      path += 'Z';
    },
    fill() {
      ink.fill += path;
    },
    stroke() {
      ink.stroke += path;
    },
    save: ignore,
    restore: ignore,
    openGroup: ignore,
    closeGroup: ignore,
    setFillStyle: ignore,
    setStrokeStyle: ignore,
    setLineWidth: ignore,
  };
}
