import { GOAL_LABELS, LEVEL_LABELS } from '@quickfire/domain';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

const FORMATTERS = {
  formatGoal: (goal) => GOAL_LABELS[goal] ?? 'Not set',
  formatLevel: (level) => LEVEL_LABELS[level] ?? 'Not set',
  formatDayCount: (dayCount) => (dayCount === 1 ? '1 day' : `${dayCount} days`),
  formatTime: (timestamp) => `${timeFormat.format(new Date(timestamp))} UTC`,
};

export function renderPage(reply, templateName, data) {
  return reply.viewAsync(`trainerConsole/templates/${templateName}`, { ...FORMATTERS, ...data });
}
