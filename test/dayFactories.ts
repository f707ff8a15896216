export const TIME_ZONES = ['Asia/Shanghai', 'America/Los_Angeles', 'Pacific/Auckland'];

export function createDay(overrides = {}) {
  return {
    id: 'day-1',
    title: 'Mei’s birthday',
    date: '2027-01-11',
    isLunar: false,
    repeat: 'yearly',
    leadDays: 0,
    recipient: null,
    ...overrides,
  };
}
