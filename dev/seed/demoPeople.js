const DEMO_ORGANIZATION_NAME = 'Halsted & Rowe Builders';
const DEMO_DOMAIN = 'halstedrowe.example';

const definePerson = (displayName, mailboxName, role, summary) => ({
  displayName,
  email: `${mailboxName}@${DEMO_DOMAIN}`,
  role,
  summary,
});

const DEMO_MEMBERS = {
  dana: definePerson('Dana Whitfield', 'dana', 'manager', 'Manager'),
  marcus: definePerson('Marcus Okafor', 'marcus', 'manager', 'Manager'),
  zofia: definePerson('Zofia Wiśniewska', 'zofia', 'worker', 'Worker, any hour'),
  tyrell: definePerson('Tyrell Banks', 'tyrell', 'worker', 'Worker, any hour'),
  jose: definePerson('José Hernández', 'jose', 'worker', 'Worker, weekdays'),
  linh: definePerson('Linh Nguyễn', 'linh', 'worker', 'Worker, weekdays'),
  sean: definePerson("Seán O'Malley", 'sean', 'worker', 'Worker, nights'),
  priya: definePerson('Priya Raman', 'priya', 'worker', 'Worker, only inside the site area'),
  renee: definePerson('Renée Dubois', 'renee', 'visitor', 'Visitor, for another week'),
  walt: definePerson('Walt Kowalczyk', 'walt', 'visitor', 'Visitor, keypad code only'),
};

const DEMO_PEOPLE = {
  ...DEMO_MEMBERS,
  amir: definePerson('Amir Haddad', 'amir', 'worker', 'Invited, has not joined yet'),
};

export { DEMO_DOMAIN, DEMO_MEMBERS, DEMO_ORGANIZATION_NAME, DEMO_PEOPLE };
