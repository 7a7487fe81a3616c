rules_version = '2';

// Fernlark keeps no documents: finds stay on the phone, and the entitlement is a custom claim.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
