rules_version = '2';

// Only Cloud Functions read and write photos.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
