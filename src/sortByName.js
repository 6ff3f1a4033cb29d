// Numeric collation puts "Container 2" before "Container 10".
const collator = new Intl.Collator('en', { numeric: true });

const sortByName = (items, getName = item => item.name) =>
  [...items].sort((first, second) => collator.compare(getName(first), getName(second)));

export { sortByName };
