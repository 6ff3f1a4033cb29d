const Section = ({ title, hint, children }) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {hint && <small>{hint}</small>}
    {children}
  </section>
);

export default Section;
