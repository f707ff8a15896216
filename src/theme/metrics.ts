export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32, xxl: 48 };

export const radii = { paper: 3, field: 12, panel: 16, sheet: 24, full: 999 };

export const shadows = {
  paper: '0 1px 2px rgba(60, 40, 20, 0.12), 0 8px 20px rgba(60, 40, 20, 0.08)',
  floating: '0 6px 20px rgba(20, 24, 30, 0.25)',
};

export const MIN_TOUCH_SIZE = 44;
