export const shadows = {
  card: { boxShadow: '0 1px 4px #14202e14' },
  floating: { boxShadow: '0 6px 16px #00204a4d' },
};
