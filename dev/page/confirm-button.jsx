import { useRef } from 'react'

/** A button that asks `question` before it acts. `children` state the consequence. */
export function ConfirmButton ({ label, question, onConfirm, children }) {
  const dialogRef = useRef(null)

  return (
    <>
      <button onClick={() => dialogRef.current.showModal()}>{label}</button>
      <dialog ref={dialogRef} aria-label={question}>
        <h2>{question}</h2>
        <p>{children}</p>
        <form method='dialog'>
          <button>Cancel</button>
          <button className='primary' onClick={onConfirm}>{label}</button>
        </form>
      </dialog>
    </>
  )
}
