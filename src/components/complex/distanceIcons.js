export const DISTANCE_ICONS = {
  subway: 'train-outline',
  bus: 'bus-outline',
  workplace: 'briefcase-outline',
};
