const panel = document.querySelector('#device-controls') as HTMLDetailsElement;

// In a narrow window the open panel covers the app, so it starts as a tab at the edge.
panel.open = window.matchMedia('(min-width: 820px)').matches;

export function openDeviceControls(): void {
  panel.open = true;
}

/** Adds one button per entry of `labels`. Returns the function that selects a value, as a click does. */
export function addButtonGroup<Value extends string>(
  title: string,
  labels: Record<Value, string>,
  onSelect: (value: Value) => void,
): (value: Value) => void {
  const group = panel.appendChild(document.createElement('fieldset'));
  group.appendChild(document.createElement('legend')).textContent = title;

  function selectValue(value: Value): void {
    group.querySelectorAll('button').forEach((button) => {
      button.setAttribute('aria-pressed', String(button.value === value));
    });
    onSelect(value);
  }

  for (const value of Object.keys(labels) as Value[]) {
    const button = group.appendChild(document.createElement('button'));
    button.value = value;
    button.textContent = labels[value];
    button.addEventListener('click', () => selectValue(value));
  }
  return selectValue;
}
