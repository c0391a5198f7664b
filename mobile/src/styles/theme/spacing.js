export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, button: 52, iconCircle: 40 };
