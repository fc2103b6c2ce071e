// The privacy policy. docs/privacy.md has the same text for the stores' listings, and a test compares the two.

export const PRIVACY_SUMMARY = 'Tallycut has no account, no analytics, no advertising and no crash uploads. ' +
  'It contacts its server only for a Pro seat that you lend or borrow.'

export const PRIVACY_SECTIONS = [
  {
    title: 'On this device',
    paragraphs: [
      'Your recordings, photos, takes, LUTs and settings are stored on this device, or on a drive that you choose. ' +
        'Video and photo files are left out of the device’s cloud backup.',
      'Photos, takes filmed alone and exports are also saved to your photo library, which may copy them to your own ' +
        'cloud account. Anything in the vault is encrypted and kept out of the library.',
      'Voice commands are recognised on this device. The system checks your face or fingerprint, and Tallycut never ' +
        'sees either.',
      'Tallycut never reads your location. Android 12 and earlier ask for that permission so that it can find nearby ' +
        'devices.'
    ]
  },
  {
    title: 'Nearby devices',
    paragraphs: [
      'While this device hosts a shoot, is pairing or is open to a computer, devices nearby can see its name, ' +
        'its role and a permanent random id.',
      'Devices that you pair exchange picture, sound, takes, edits, and battery and storage status. These travel ' +
        'directly between them, encrypted, and never through a server.'
    ]
  },
  {
    title: 'Buying Pro',
    paragraphs: [
      'The App Store or Google Play takes the payment, under its own privacy policy. Tallycut receives a receipt, ' +
        'without your name, email address or payment details.'
    ]
  },
  {
    title: 'Lending or borrowing a seat',
    paragraphs: [
      'Lending sends your receipt, the number of days and a random id of this installation to Tallycut’s server. The ' +
        'server asks your store whether the purchase was refunded. Borrowing or cancelling sends the seat code and ' +
        'that id.',
      'The server keeps each seat’s code, length and dates, and one-way hashes of the purchase’s id and of both ' +
        'installations’ ids. They are used only to enforce the limits on seats, and are not deleted automatically. ' +
        'The receipt is not kept.',
      'The server runs on Google’s Firebase. Google sees your IP address, and keeps it in the server’s request logs.'
    ]
  },
  {
    title: 'Diagnostics',
    paragraphs: [
      'A short log of errors, connections, sync, formats and dropped frames is kept on this device. It holds no ' +
        'picture, sound, keys, passwords or codes. It leaves only when you share it, and you can clear it in ' +
        'Settings › Diagnostics.'
    ]
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'You can delete recordings, takes and paired devices in the app. Deleting the app removes them all, unless you ' +
        'tell Android to keep its data. An iPhone or iPad keeps the app’s keys and ids in its keychain. Copies ' +
        'in your photo library, on a drive or on other devices stay until you delete them there.'
    ]
  }
]
