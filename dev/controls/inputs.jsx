// The inputs that a control can name as its `Input`. Each receives `{ control, phoneNumber, value, onChange }`.

export function ToggleInput ({ control, value, onChange }) {
  return (
    <label className='control'>
      {control.label}
      <input type='checkbox' checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  )
}

/** `control.options` is a Map from value to label. */
export function SelectInput ({ control, value, onChange }) {
  const values = [...control.options.keys()]

  return (
    <label className='control'>
      {control.label}
      <select value={values.indexOf(value)} onChange={(event) => onChange(values[event.target.value])}>
        {values.map((option, index) => <option key={index} value={index}>{control.options.get(option)}</option>)}
      </select>
    </label>
  )
}

export function RangeInput ({ control: { label, min, max, unit }, value, onChange }) {
  return (
    <label className='control'>
      {label} {value}{unit}
      <input
        type='range'
        min={min}
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  )
}
