import type { Box } from '@/lib/keepsake/scene/geometry';

/** Positions a view at `box`. `scale` is in points per scene pixel. */
export function getBoxStyle(box: Box, scale: number, isMirrored = false) {
  return {
    position: 'absolute' as const,
    left: box.x * scale,
    top: box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
    transform: [{ rotate: `${box.rotation}deg` }, { scaleX: isMirrored ? -1 : 1 }],
  };
}
