export default {
  title: 'Attendance table',
  hint: 'A month of answers at a glance',
  rateHeading: 'Attendance rate',
  rateHint: 'The rate counts Yes answers to the events that have ended.',
  rate: '{{ratePercent}}% ({{yesCount}}/{{eventCount}})',
  notJoined: 'Not yet a member',
  csv: 'CSV',
  exportCsv: 'Export as CSV',
  fileName: 'attendance-{{month}}.csv',
  empty: {
    title: 'No attendance this month',
    message: 'Team events that ask for attendance appear here.',
  },
};
