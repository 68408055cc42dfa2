export default [
  { name: 'widgets-week', url: '/widgets?scenario=emptyJournal' },
  { name: 'widgets-egg-cell', url: '/widgets?scenario=beforeWeek1' },
  { name: 'widgets-past-due', url: '/widgets?scenario=pastDue' },
  { name: 'widgets-neutral', url: '/widgets?scenario=noPregnancy' },
];
