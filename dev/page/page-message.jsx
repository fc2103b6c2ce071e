export function PageMessage ({ title, children }) {
  return (
    <main className='page-message' role='alert'>
      <h1>{title}</h1>
      <p>{children}</p>
    </main>
  )
}
