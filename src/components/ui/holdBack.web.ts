const holds: { onBack: () => void; state: unknown; url: string }[] = [];

// Added on import, to run ahead of the navigator's listener. A tab navigator cannot refuse to go back.
addEventListener('popstate', (event) => {
  const hold = holds.at(-1);
  if (!hold) return;
  event.stopImmediatePropagation();
  history.pushState(hold.state, '', hold.url);
  hold.onBack();
});

export function holdBack(onBack: () => void): () => void {
  const hold = { onBack, state: history.state, url: location.href };
  holds.push(hold);
  return () => void holds.splice(holds.indexOf(hold), 1);
}

export function holdPage(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
