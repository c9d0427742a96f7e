/** Reanimated skips these when the system asks for reduced motion. */
export const SPRING = {
  press: { mass: 0.3, stiffness: 600, damping: 20 },
  release: { mass: 1, stiffness: 220, damping: 14 },
  slide: { mass: 0.65, stiffness: 360, damping: 28, overshootClamping: true },
};

export const FADE_DURATION_MS = 160;
