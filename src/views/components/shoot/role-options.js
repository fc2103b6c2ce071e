export const ROLE_OPTIONS = {
  camera: { title: 'Camera', description: 'Record an angle, alone or in a shoot.', routeName: 'Camera' },
  lead: { title: 'Lead Camera', description: 'Record and switch up to four cameras.', routeName: 'Lead' },
  deck: { title: 'Deck', description: 'Switch with big buttons. No pictures, little battery.', routeName: 'Deck' },
  remote: { title: 'Remote', description: 'Roll, cut, mark and listen from anywhere.', routeName: 'Remote' }
}
