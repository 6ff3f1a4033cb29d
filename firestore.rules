rules_version = '2';

// Clients reach only their own profile and notifications. Every other path matches no rule and is
// therefore denied; Cloud Functions use the Admin SDK, which these rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactKeys(value, keys) {
      return value is map && value.keys().hasAll(keys) && value.keys().hasOnly(keys);
    }

    function isValidPreferences(preferences) {
      return hasExactKeys(preferences, ['isBiometricRequired', 'notifications'])
        && preferences.isBiometricRequired is bool
        && hasExactKeys(
          preferences.notifications,
          ['transfers', 'overrides', 'leftOpen', 'lockHealth', 'security']
        )
        && preferences.notifications.values().hasOnly([true, false]);
    }

    // The list of keys is what keeps a role or a plan out of the profile.
    function isValidProfile(profile) {
      return hasExactKeys(profile, ['displayName', 'email', 'createdAt', 'preferences'])
        && profile.displayName is string
        && profile.displayName.trim().size() > 0
        && profile.displayName.size() <= 100
        && profile.createdAt is int
        && isValidPreferences(profile.preferences);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      allow create: if isOwner(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.email == request.auth.token.email;

      allow update: if isOwner(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.email in [resource.data.email, request.auth.token.email]
        && request.resource.data.createdAt == resource.data.createdAt;

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
      }
    }
  }
}
