const GROUPS = ['current', 'upcoming', 'past'];

function groupOf({ status, unclosedAlertCount }) {
  // The end closes tracking, not incidents.
  if (status === 'live' || unclosedAlertCount > 0) return 'current';
  return status === 'ended' ? 'past' : 'upcoming';
}

/** The list's sections that hold any events, each with the event nearest to today first. */
export function groupEvents(events) {
  const earliestFirst = [...events].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  return GROUPS.map(name => {
    const members = earliestFirst.filter(event => groupOf(event) === name);
    return { name, events: name === 'upcoming' ? members : members.reverse() };
  }).filter(group => group.events.length > 0);
}
