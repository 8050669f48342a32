const holds: { onBack: () => void; state: unknown; url: string }[] = [];

/** Call at launch, to hear Back ahead of the tab navigator, which cannot refuse it. */
export function listenForBack(): void {
  addEventListener('popstate', (event) => {
    const hold = holds.at(-1);
    if (!hold) return;
    event.stopImmediatePropagation();
    history.pushState(hold.state, '', hold.url);
    hold.onBack();
  });
}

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
