rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // A loan is a paid feature, so only the functions write one. Its code is the secret that lets a client read it,
    // so a client may never list. Whatever is not allowed here is denied.
    match /seatLoans/{code} {
      allow get;
    }
  }
}
