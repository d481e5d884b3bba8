rules_version = '2';

// A collection without a match block here is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    // A claim outlives its revocation until the ID token expires; the grant does not.
    function isHolder(esimId) {
      return request.auth != null
        && esimId in request.auth.token.get('esimIds', [])
        && esimId in get(/databases/$(database)/documents/grants/$(request.auth.uid)).data.esimIds;
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactKeys(data, keys) {
      return data is map && data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isValidLocale(locale) {
      return hasExactKeys(locale, ['language', 'countryCode'])
        && locale.language.matches('[a-z]{2,3}(-[A-Za-z]{2,4})?')
        && locale.countryCode.matches('[A-Z]{2}');
    }

    // Mirrors DeviceSchema in core/src/schemas/notification.ts.
    function isValidDevice(device) {
      return hasExactKeys(device, ['pushToken', 'platform', 'pushEnabled', 'locale', 'lastReadAt'])
        && (device.pushToken == null
          || (device.pushToken is string && device.pushToken.size() <= 4096))
        && device.platform in ['ios', 'android']
        && device.pushEnabled is bool
        && isValidLocale(device.locale)
        && device.lastReadAt is int
        && device.lastReadAt >= 0
        && device.lastReadAt <= 9007199254740991; // Number.MAX_SAFE_INTEGER
    }

    match /catalog/current {
      allow get: if true;
    }

    // Uses the path, not `resource`, so that the app can listen before the eSIM is delivered.
    match /esims/{esimId} {
      allow read: if isHolder(esimId);
    }

    match /orders/{orderId} {
      allow read: if isHolder(resource.data.esimId);
    }

    match /topUps/{topUpId} {
      allow read: if isHolder(resource.data.esimId);
    }

    match /notificationEvents/{eventId} {
      allow read: if isHolder(resource.data.esimId);
    }

    match /devices/{uid} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidDevice(request.resource.data);
    }
  }
}
