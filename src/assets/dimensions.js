const spacing = { tiny: 5, small: 10, medium: 20, large: 30 };

const fontSizes = { tab: 13, body: 15, label: 17, title: 24, display: 36 };

const radii = { control: 5, card: 10, round: 999 };

const MIN_TARGET_SIZE = 48;
const MAIN_ACTION_HEIGHT = 72;

// For text that is already large or cannot scroll away. All other text scales without limit.
const MAX_PINNED_FONT_SCALE = 1.5;

export { fontSizes, MAIN_ACTION_HEIGHT, MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing };
