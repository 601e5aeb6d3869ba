openapi: 3.0.3
info:
  title: Sumac API
  version: 1.0.0
  description: |
    The contract between the Sumac app and its server. `npm run generate` derives the Go and
    TypeScript types from this file. A query parameter that is not declared here is refused.
    A JSON body is at most 2 MiB (413 `request_too_large`), and no string in it may hold NUL.

    An operation with `security` answers 401 `unauthorized` to a token that is malformed, expired
    or revoked, even where the token is optional. Any other operation ignores the token.

paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [health]
      summary: Report that the process is running.
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Report that PostgreSQL is reachable.
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        default: { $ref: '#/components/responses/Failure' }

  /places/search:
    get:
      operationId: searchPlaces
      tags: [search]
      summary: List the nearest places that match every selected diet.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/CenterLat'
        - $ref: '#/components/parameters/CenterLng'
        - name: radiusM
          in: query
          description: Clamped to the radius of the caller's tier, which is also the default.
          schema: { type: integer, minimum: 1 }
        - name: diets
          in: query
          explode: false
          schema: { type: array, items: { $ref: '#/components/schemas/Diet' } }
        - name: cuisine
          in: query
          schema: { $ref: '#/components/schemas/Cuisine' }
        - name: limit
          in: query
          description: Clamped to the result limit of the caller's tier, which is also the default.
          schema: { type: integer, minimum: 1 }
        - name: openNow
          in: query
          description: Only places that are open now. A place with unknown hours is left out.
          schema: { type: boolean }
        - name: verifiedOnly
          in: query
          description: Only places verified for every one of `diets`, or without `diets` for any.
          schema: { type: boolean }
        - name: dedicatedOnly
          in: query
          description: Only places dedicated to every one of `diets`, or without `diets` to any.
          schema: { type: boolean }
      responses:
        '200':
          description: Matches sorted by distance, then by name. Filters apply before `limit`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResult' }
        default: { $ref: '#/components/responses/Failure' }

  /places/find:
    get:
      operationId: findPlacesByName
      tags: [find]
      summary: Find up to 10 restaurants by name within 30 km, whatever their diets.
      description: If the provider fails and no cached name fits, the answer is 503.
      parameters:
        - $ref: '#/components/parameters/TextQuery'
        - $ref: '#/components/parameters/CenterLat'
        - $ref: '#/components/parameters/CenterLng'
      responses:
        '200':
          description: Names that hold every word of `query` come first. Then the nearest do.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NameSearchResult' }
        default: { $ref: '#/components/responses/Failure' }

  /places/lookup:
    post:
      operationId: lookUpPlaces
      tags: [lookup]
      summary: Get the cards of up to 100 places, such as favorites.
      description: |
        Answers from the cache, after asking the provider for at most 10 places that are missing or
        stale. A stale place that was not refreshed is returned as it was cached.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [placeIds]
              properties:
                placeIds:
                  type: array
                  maxItems: 100
                  items: { $ref: '#/components/schemas/PlaceId' }
      responses:
        '200':
          description: Each distinct id is in exactly one list. The lists are in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceLookup' }
        default: { $ref: '#/components/responses/Failure' }

  /places/{placeId}:
    get:
      operationId: getPlace
      tags: [places]
      summary: Get one place, with the photos and reviews that the caller's tier allows.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
      responses:
        '200':
          description: The place. An unknown or retired `placeId` gives 404 `place_not_found`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /places/{placeId}/votes:
    post:
      operationId: castVotes
      tags: [contributions]
      summary: Confirm or reject diets at a place. Votes on the other diets are unchanged.
      description: |
        Each vote replaces the caller's earlier one on its diet whole, `isWholeMenu` included, if
        `createdAt` is later or absent. Otherwise it is ignored without an error, so a request can
        be repeated. An unknown or retired `placeId` gives 404 `place_not_found`.
      security: [{ sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [votes]
              properties:
                votes:
                  type: array
                  description: At most one for each diet.
                  maxItems: 8
                  items: { $ref: '#/components/schemas/DietVote' }
                createdAt: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: All the place's tags, recounted.
          content:
            application/json:
              schema:
                type: object
                required: [dietTags]
                properties:
                  dietTags: { type: array, items: { $ref: '#/components/schemas/DietTag' } }
        default: { $ref: '#/components/responses/Failure' }

  /places/{placeId}/rating:
    post:
      operationId: ratePlace
      tags: [contributions]
      summary: Rate a place, with the `createdAt` rule and the errors of a vote.
      security: [{ sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [stars]
              properties:
                stars: { type: integer, minimum: 1, maximum: 5 }
                createdAt: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: The diners' rating of the place, recounted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DinerRating' }
        default: { $ref: '#/components/responses/Failure' }

  /places/{placeId}/photos/{index}:
    get:
      operationId: getPlacePhoto
      tags: [photos]
      summary: Download a photo through a signed URL taken from another response.
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
        - name: index
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 9 }
        - name: signature
          in: query
          required: true
          schema: { type: string, maxLength: 128 }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /places/{placeId}/diner-photos:
    post:
      operationId: uploadDinerPhoto
      tags: [diner-photos]
      summary: Submit a photo of a menu or a certificate. It appears once a moderator approves it.
      description: |
        Sending the same file again for the same place and kind changes nothing. After a 503, nothing
        was stored, and the request can be repeated.

        | Error | Cause |
        | --- | --- |
        | 403 `uploader_blocked` | A moderator has blocked the account's uploads. |
        | 413 `photo_too_large` | More than 10 MiB (10,485,760 bytes). |
        | 415 `photo_type_unsupported` | The content is not JPEG or PNG, whatever its declared type. |
        | 422 `photo_too_many_pixels` | More than 50 million pixels, or 20,000 on one side. |
        | 422 `photo_corrupt` | The file is truncated or malformed. |
        | 429 `photo_limit_reached` | The account has sent 10 photos in the last 24 hours. |
      security: [{ sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, photo]
              properties:
                kind: { $ref: '#/components/schemas/DinerPhotoKind' }
                photo: { type: string, format: binary, description: A part with a file name. }
      responses:
        '202':
          description: The photo is stored, and awaits review.
          content:
            application/json:
              schema:
                type: object
                required: [photoId]
                properties:
                  photoId: { $ref: '#/components/schemas/DinerPhotoId' }
        default: { $ref: '#/components/responses/Failure' }

  /diner-photos/{photoId}:
    get:
      operationId: getDinerPhoto
      tags: [diner-photos]
      summary: Download an approved photo. Any other gives 404 `not_found`.
      parameters:
        - name: photoId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/DinerPhotoId' }
      responses:
        '200':
          description: Upright, without metadata, and at most 2,560 pixels on its longer side.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /reports:
    post:
      operationId: submitReport
      tags: [reports]
      summary: Tell the moderators about a place or a diner's photo.
      description: |
        Repeating a report that is still open, with the same note or none, changes nothing. An
        account's 21st report in 24 hours gives 429 `report_limit_reached`. A `photoId` that is not
        an approved photo of the place gives 404 `not_found`.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Report' }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Failure' }

  /cities/suggestions:
    get:
      operationId: suggestCities
      tags: [cities]
      summary: Suggest up to five cities for a partial name.
      parameters:
        - $ref: '#/components/parameters/TextQuery'
        - $ref: '#/components/parameters/AutocompleteSession'
        - $ref: '#/components/parameters/ResponseLanguage'
      responses:
        '200':
          description: The suggestions, best first.
          content:
            application/json:
              schema:
                type: object
                required: [suggestions]
                properties:
                  suggestions:
                    type: array
                    items: { $ref: '#/components/schemas/CitySuggestion' }
        default: { $ref: '#/components/responses/Failure' }

  /cities/{cityId}:
    get:
      operationId: getCityCenter
      tags: [cities]
      summary: Get the centre of a suggested city.
      parameters:
        - name: cityId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/PlaceId' }
        - $ref: '#/components/parameters/AutocompleteSession'
      responses:
        '200':
          description: The centre. An unknown `cityId` gives 404 `city_not_found`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Coordinates' }
        default: { $ref: '#/components/responses/Failure' }

  /geocode:
    get:
      operationId: geocodeCity
      tags: [cities]
      summary: Find the city that best fits a typed name.
      parameters:
        - $ref: '#/components/parameters/TextQuery'
        - $ref: '#/components/parameters/ResponseLanguage'
      responses:
        '200':
          description: '`city` is null when the geocoder has no result.'
          content:
            application/json:
              schema:
                type: object
                required: [city]
                properties:
                  city:
                    nullable: true
                    x-go-type: City
                    allOf: [{ $ref: '#/components/schemas/City' }]
        default: { $ref: '#/components/responses/Failure' }

  /directions:
    get:
      operationId: getDirections
      tags: [directions]
      summary: Get the route from an origin to a place.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdQuery'
        - name: originLat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: originLng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: mode
          in: query
          required: true
          schema: { $ref: '#/components/schemas/TravelMode' }
        - $ref: '#/components/parameters/ResponseLanguage'
      responses:
        '200':
          description: '`route` is null when the provider has no route.'
          content:
            application/json:
              schema:
                type: object
                required: [route]
                properties:
                  route:
                    nullable: true
                    x-go-type: Route
                    allOf: [{ $ref: '#/components/schemas/Route' }]
        default: { $ref: '#/components/responses/Failure' }

  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      summary: Exchange Google's identity token for a session. The first sign-in makes the account.
      description: |
        A token that fails a check, or whose nonce was used, gives 401 `invalid_identity_token`. If
        the provider's keys cannot be fetched, the answer is 503 `identity_provider_unavailable`,
        and the same request can be repeated.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionIssued' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      summary: Exchange Apple's identity token for a session, with the errors of `/auth/google`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionIssued' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/callback:
    post:
      operationId: forwardAuthCallback
      tags: [callback]
      summary: Forward a provider's answer from the browser to the app.
      description: |
        The `redirect_uri` for both providers, with `response_mode=form_post`. Google's
        `response_type` is `id_token`, and Apple's is `code id_token`. Other fields are dropped.
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                id_token: { type: string }
                code: { type: string }
                state: { type: string }
                error:
                  type: string
                  description: A cancellation is `access_denied` or `user_cancelled_authorize`.
      responses:
        '303':
          description: Always to `sumac://auth-callback`, with the posted fields in the fragment.
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Get a new token for the same session, valid for 90 days from now.
      description: |
        Earlier tokens work until they expire or the session is revoked, so a lost response signs
        nobody out.
      security: [{ sessionToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/SessionIssued' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: signOut
      tags: [auth]
      summary: Revoke every token of this session and close its sockets.
      security: [{ sessionToken: [] }]
      responses:
        '204': { description: The session is revoked. The user's other sessions continue. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account with its sessions, preferences, favorites and photos.
      description: |
        Its ratings are removed, and its votes keep counting with no link to it. Its purchases can
        be restored on another account.
      security: [{ sessionToken: [] }]
      responses:
        '204': { description: The account is deleted. The next sign-in gets a new user id. }
        default: { $ref: '#/components/responses/Failure' }

  /me/preferences:
    get:
      operationId: getPreferences
      tags: [preferences]
      summary: Get the account's preferences.
      description: An account that has none has no diet, no cuisine, `km` and epoch timestamps.
      security: [{ sessionToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/CurrentPreferences' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: mergePreferences
      tags: [preferences]
      summary: Merge a device's preferences into the account's, and return the result.
      description: |
        The later `updatedAt` decides `cuisineFilter` and `units`; in a tie the greater pair wins.
        The later `dietsUpdatedAt` decides `diets` separately; a tie keeps the diets of both. So a
        device whose user never chose diets sends the epoch as `dietsUpdatedAt`.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PreferencesChange' }
      responses:
        '200': { $ref: '#/components/responses/CurrentPreferences' }
        default: { $ref: '#/components/responses/Failure' }

  /me/favorites:
    get:
      operationId: listFavorites
      tags: [favorites]
      summary: List the account's favorites and tombstones.
      security: [{ sessionToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/CurrentFavorites' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: mergeFavorites
      tags: [favorites]
      summary: Add or edit favorites. Those that the batch does not name are unchanged.
      description: |
        For each place, the version with the later `updatedAt` wins whole. In a tie a deletion wins,
        then the greater `tripLabel` by code point (null is least), then the later `createdAt`. A
        version that loses is ignored without an error, so a request can be repeated.

        A batch of more than 1,000 gives 400 `favorite_batch_too_large`. One that would leave the
        account with more than 2,000 gives 409 `favorite_limit_reached`. Neither stores anything.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [favorites]
              properties:
                favorites: { type: array, items: { $ref: '#/components/schemas/FavoriteChange' } }
      responses:
        '200': { $ref: '#/components/responses/CurrentFavorites' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteFavorite
      tags: [favorites]
      summary: Replace a favorite with a tombstone, unless its `updatedAt` is later.
      description: A place that is not a favorite gets a tombstone too, in case its PUT is delayed.
      security: [{ sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdQuery'
        - name: updatedAt
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200': { $ref: '#/components/responses/CurrentFavorites' }
        default: { $ref: '#/components/responses/Failure' }

  /me/contributions/{placeId}:
    get:
      operationId: getContribution
      tags: [contributions]
      summary: Get the caller's votes and stars for a place. Any other id gives an empty answer.
      security: [{ sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
      responses:
        '200':
          description: The caller's current answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contribution' }
        default: { $ref: '#/components/responses/Failure' }

  /me/entitlement:
    get:
      operationId: getEntitlement
      tags: [billing]
      summary: Get the account's tier.
      security: [{ sessionToken: [] }]
      responses:
        '200': { $ref: '#/components/responses/CurrentEntitlement' }
        default: { $ref: '#/components/responses/Failure' }

  /me/purchases:
    post:
      operationId: redeemReceipt
      tags: [billing]
      summary: Attach a purchase to the account, after buying or restoring it.
      description: |
        A receipt belongs to the account that sent it last, and sending it again adds no time. One
        that has run out gives 200 and grants nothing. One that the verifier refuses gives 400
        `invalid_receipt`, which is final; after a 5xx, send the receipt again.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 65536 }
                keepOwner:
                  type: boolean
                  x-go-type-skip-optional-pointer: true
                  description: Gives 409 `receipt_in_use` instead of taking it from another account.
      responses:
        '200': { $ref: '#/components/responses/CurrentEntitlement' }
        default: { $ref: '#/components/responses/Failure' }

  /live:
    get:
      operationId: openLiveSocket
      tags: [live]
      summary: Open a WebSocket that says when data has changed.
      description: |
        The client sends `LiveClientMessage` and `WatchPlacesMessage`, and the server
        `LiveServerMessage` and `PlaceChangedMessage`, as JSON text. A socket may stay signed out.
        Too many sockets give 429 `rate_limited` before the upgrade.

        Close code 4401 means that the token is malformed, expired or revoked: do not send it again.
        After any other code, reconnect with backoff.
      responses:
        '101': { description: The socket is open. }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PlaceIdPath:
      name: placeId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/PlaceId' }
    PlaceIdQuery:
      name: placeId
      in: query
      required: true
      schema: { $ref: '#/components/schemas/PlaceId' }
    CenterLat:
      name: centerLat
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Latitude' }
    CenterLng:
      name: centerLng
      in: query
      required: true
      schema: { $ref: '#/components/schemas/Longitude' }
    TextQuery:
      name: query
      in: query
      required: true
      description: 2 to 80 characters after trimming.
      schema: { type: string }
    AutocompleteSession:
      name: autocompleteSession
      in: query
      description: Shared by the keystrokes of one city search and by the lookup that ends it.
      schema: { type: string, format: uuid }
    ResponseLanguage:
      name: language
      in: query
      description: Language of the provider's text. The default is `en`.
      schema: { $ref: '#/components/schemas/Language' }

  responses:
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string }
    SessionIssued:
      description: A session token and its user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    CurrentPreferences:
      description: The account's preferences.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Preferences' }
    CurrentFavorites:
      description: All the account's favorites and tombstones.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/FavoriteList' }
    CurrentEntitlement:
      description: The account's entitlement.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Entitlement' }
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. For `invalid_request` it names the parameter and its value.

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - invalid_identity_token
        - invalid_receipt
        - receipt_in_use
        - favorite_batch_too_large
        - favorite_limit_reached
        - photo_type_unsupported
        - photo_too_large
        - photo_too_many_pixels
        - photo_corrupt
        - photo_limit_reached
        - uploader_blocked
        - report_limit_reached
        - invalid_signature
        - not_found
        - place_not_found
        - city_not_found
        - rate_limited
        - provider_unavailable
        - identity_provider_unavailable
        - service_unavailable
        - internal_error

    PlaceId: { type: string, pattern: '^[A-Za-z0-9_-]+$', maxLength: 1024 }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Language: { type: string, enum: [en, fr, ja, tr, ar] }
    TravelMode: { type: string, enum: [walk, drive] }
    AuthProvider: { type: string, enum: [apple, google] }
    Tier: { type: string, enum: [free, premium] }
    Units: { type: string, enum: [km, mi] }

    Timestamp:
      type: string
      format: date-time
      pattern: '^(19[7-9]|2[0-9]{2})[0-9]-'
      description: An instant stamped by a device, from 1970 to 2999. Kept to the millisecond.

    Coordinates:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    Diet:
      type: string
      enum: [halal, kosher, vegan, vegetarian, pescatarian, gluten_free, dairy_free, alcohol_free]

    Cuisine:
      type: string
      enum:
        - italian
        - japanese
        - indian
        - mexican
        - thai
        - korean
        - turkish
        - lebanese
        - mediterranean
        - chinese
        - vietnamese
        - indonesian
        - pakistani
        - persian
        - middle_eastern
        - moroccan
        - african
        - greek
        - french
        - spanish
        - american
        - brazilian
        - caribbean

    DietTag:
      type: object
      required:
        - diet
        - providerSignal
        - confirmCount
        - rejectCount
        - state
        - isMatch
        - isMixed
        - isDedicated
        - lastConfirmedAt
      properties:
        diet: { $ref: '#/components/schemas/Diet' }
        providerSignal: { type: boolean }
        confirmCount: { type: integer }
        rejectCount: { type: integer }
        state: { type: string, enum: [unverified, verified, disputed] }
        isMatch:
          type: boolean
          description: Whether a search for `diet` includes the place.
        isMixed:
          type: boolean
          description: The tag has votes of both kinds, and is neither verified nor disputed.
        isDedicated:
          type: boolean
          description: The whole menu suits `diet`, by diners' answers or Google's primary type.
        lastConfirmedAt:
          type: string
          format: date-time
          nullable: true
          description: |
            Midnight UTC on the day of the latest confirmation, so format it in UTC. A time of day
            could identify the voter. Null without a confirmation, or if deleted accounts left no date.

    DietVote:
      type: object
      required: [diet, vote]
      properties:
        diet: { $ref: '#/components/schemas/Diet' }
        vote: { type: string, enum: [confirm, reject] }
        isWholeMenu:
          type: boolean
          description: Whether the whole menu suits `diet`. Absent is no answer. Ignored on a reject.

    DinerRating:
      type: object
      required: [dinerRating, dinerRatingCount]
      properties:
        dinerRating: { type: number, format: double, nullable: true }
        dinerRatingCount: { type: integer }

    Contribution:
      type: object
      required: [votes, stars, updatedAt]
      properties:
        votes:
          type: array
          description: In the order of `Diet`.
          items: { $ref: '#/components/schemas/DietVote' }
        stars: { type: integer, minimum: 1, maximum: 5, nullable: true }
        updatedAt:
          type: string
          format: date-time
          nullable: true
          description: The latest `createdAt` of these answers. Stamp a new answer later than this.

    OpenInterval:
      type: object
      description: Both instants carry the place's UTC offset, so their text is its local time.
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }

    Place:
      type: object
      description: The fields that a card shows.
      required:
        - placeId
        - name
        - lat
        - lng
        - address
        - locality
        - countryCode
        - cuisine
        - businessStatus
        - rating
        - ratingCount
        - dinerRating
        - dinerRatingCount
        - photoUrl
        - dietTags
        - openIntervals
        - isAlwaysOpen
        - hoursValidUntil
        - utcOffsetMinutes
      properties:
        placeId: { $ref: '#/components/schemas/PlaceId' }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, description: Empty when unknown. }
        locality: { type: string, description: The district or city. Empty when unknown. }
        countryCode: { type: string, description: ISO 3166-1 alpha-2. Empty when unknown. }
        cuisine:
          x-go-type: string
          anyOf: [{ $ref: '#/components/schemas/Cuisine' }, { type: string, enum: [other] }]
        businessStatus:
          type: string
          enum: [operational, closed_temporarily, closed_permanently]
        rating: { type: number, format: double, nullable: true, description: Google's rating. }
        ratingCount: { type: integer }
        dinerRating:
          type: number
          format: double
          nullable: true
          description: The mean of our diners' stars, unrounded. Null when there are none.
        dinerRatingCount: { type: integer }
        photoUrl:
          type: string
          nullable: true
          description: Signed URL of the first photo, relative to the server's address.
        dietTags: { type: array, items: { $ref: '#/components/schemas/DietTag' } }
        openIntervals:
          type: array
          description: Sorted and disjoint. The place is closed between them.
          items: { $ref: '#/components/schemas/OpenInterval' }
        isAlwaysOpen: { type: boolean }
        hoursValidUntil:
          type: string
          format: date-time
          nullable: true
          description: The open status is unknown after this instant, or when it is null.
        utcOffsetMinutes:
          type: integer
          nullable: true
          description: The place's offset at the time of the response.

    NearbyPlace:
      allOf:
        - $ref: '#/components/schemas/Place'
        - type: object
          required: [distanceM]
          properties:
            distanceM:
              type: number
              format: double
              description: Great-circle distance from the search centre.

    SearchResult:
      type: object
      required: [places, radiusM, limit, isStale, isPartial, nearestMatch]
      properties:
        places: { type: array, items: { $ref: '#/components/schemas/NearbyPlace' } }
        radiusM: { type: integer, description: The radius after clamping. }
        limit: { type: integer, description: The result limit after clamping. }
        isStale: { type: boolean, description: The provider failed and the cache answered. }
        isPartial:
          type: boolean
          description: Part of the area is not covered yet. Repeating the search continues it.
        nearestMatch:
          description: Null unless `places` is empty and the cache has a match within 100 km.
          nullable: true
          x-go-type: NearestMatch
          allOf: [{ $ref: '#/components/schemas/NearestMatch' }]

    NearestMatch:
      type: object
      description: The nearest known place beyond the radius that satisfies every filter.
      required: [lat, lng, distanceM, locality]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceM: { type: number, format: double }
        locality: { type: string, description: The district or city. Empty when unknown. }

    NameSearchResult:
      type: object
      required: [places, isStale]
      properties:
        places: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/NearbyPlace' } }
        isStale: { type: boolean, description: The provider failed and the cache answered. }

    PlaceLookup:
      type: object
      required: [places, retiredPlaceIds, pendingPlaceIds]
      properties:
        places:
          type: array
          description: Includes places that have closed, as `businessStatus` says.
          items: { $ref: '#/components/schemas/Place' }
        retiredPlaceIds:
          type: array
          description: The provider answered that it does not know these ids.
          items: { $ref: '#/components/schemas/PlaceId' }
        pendingPlaceIds:
          type: array
          description: Not cached, and the provider failed or was not asked. Request these again.
          items: { $ref: '#/components/schemas/PlaceId' }

    PlaceDetail:
      allOf:
        - $ref: '#/components/schemas/Place'
        - type: object
          required:
            [
              photos,
              lockedPhotoCount,
              dinerPhotos,
              reviews,
              lockedReviewCount,
              weeklyHours,
              attributions,
            ]
          properties:
            photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
            lockedPhotoCount: { type: integer }
            dinerPhotos:
              type: array
              description: The latest 10 approved photos of each kind, newest first, on every tier.
              items: { $ref: '#/components/schemas/DinerPhoto' }
            reviews:
              type: array
              description: Reviews that mention a diet come first.
              items: { $ref: '#/components/schemas/Review' }
            lockedReviewCount: { type: integer }
            weeklyHours:
              type: array
              description: Seven days from Monday, or empty when the hours are unknown.
              items: { $ref: '#/components/schemas/DayHours' }
            attributions: { type: array, items: { $ref: '#/components/schemas/Attribution' } }
            summary: { type: string, description: "Google's editorial summary, unaltered." }
            priceLevel: { type: integer, minimum: 1, maximum: 4 }
            phoneNumber: { type: string }
            websiteUrl: { type: string }
            googleMapsUrl: { type: string }

    DayHours:
      type: object
      required: [weekday, isOpenAllDay, periods]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        isOpenAllDay: { type: boolean }
        periods:
          type: array
          description: The periods that start on this day. Empty when closed or open all day.
          items: { $ref: '#/components/schemas/HoursPeriod' }

    HoursPeriod:
      type: object
      description: Local times as HH:MM.
      required: [opensAt, closesAt]
      properties:
        opensAt: { type: string }
        closesAt: { type: string }

    Attribution:
      type: object
      required: [name]
      properties:
        name: { type: string }
        url: { type: string }

    Photo:
      type: object
      required: [url, authors]
      properties:
        url: { type: string, description: "Signed, and relative to the server's address." }
        authors: { type: array, items: { $ref: '#/components/schemas/Attribution' } }
        googleMapsUrl: { type: string }
        flagUrl: { type: string }

    DinerPhotoId: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    DinerPhotoKind: { type: string, enum: [menu, certificate] }

    DinerPhoto:
      type: object
      required: [photoId, kind, url, createdAt]
      properties:
        photoId: { $ref: '#/components/schemas/DinerPhotoId' }
        kind: { $ref: '#/components/schemas/DinerPhotoKind' }
        url: { type: string, description: "Relative to the server's address." }
        createdAt: { type: string, format: date-time, description: When it was uploaded. }

    ReportReason: { type: string, enum: [closed, wrong_information, photo] }

    Report:
      type: object
      description: '`photoId` is required if `reason` is `photo`, and refused otherwise.'
      required: [placeId, reason]
      properties:
        placeId: { $ref: '#/components/schemas/PlaceId' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        photoId: { $ref: '#/components/schemas/DinerPhotoId' }
        note: { type: string, description: At most 500 code points after trimming. }

    Review:
      type: object
      required: [author, authorInitials, rating, text, time, mentionedDiets]
      properties:
        author: { $ref: '#/components/schemas/Attribution' }
        authorInitials: { type: string }
        rating: { type: integer }
        text: { type: string }
        time: { type: string, format: date-time }
        visitMonth: { type: string, description: The month of the visit as YYYY-MM. }
        mentionedDiets:
          type: array
          description: Diets that the text names, favourably or not. Never a diet signal.
          items: { $ref: '#/components/schemas/Diet' }
        googleMapsUrl: { type: string }
        flagUrl: { type: string }

    CitySuggestion:
      type: object
      required: [cityId, name, region]
      properties:
        cityId: { $ref: '#/components/schemas/PlaceId' }
        name: { type: string }
        region: { type: string, description: 'The state and country, or empty.' }

    City:
      type: object
      required: [name, region, lat, lng]
      properties:
        name: { type: string }
        region: { type: string, description: 'The state and country, or empty.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    Route:
      type: object
      required: [durationSeconds, distanceM, polyline, stepCount, steps, warnings]
      properties:
        durationSeconds: { type: integer }
        distanceM: { type: integer }
        polyline: { type: string, description: Google's encoded polyline format. }
        stepCount: { type: integer }
        steps:
          type: array
          description: Empty on the free tier.
          items: { $ref: '#/components/schemas/RouteStep' }
        warnings: { type: array, items: { type: string } }

    RouteStep:
      type: object
      required: [instruction, maneuver, distanceM]
      properties:
        instruction: { type: string }
        maneuver: { type: string, description: "Google's name, such as TURN_LEFT, or empty." }
        distanceM: { type: integer }

    SignInRequest:
      type: object
      required: [idToken, nonce]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        nonce:
          type: string
          minLength: 1
          maxLength: 256
          description: Random, and accepted once. The provider gets its SHA-256 in lower-case hex.

    AppleSignInRequest:
      allOf:
        - $ref: '#/components/schemas/SignInRequest'
        - type: object
          properties:
            authorizationCode:
              type: string
              maxLength: 1024
              description: Exchanged for the token that account deletion revokes.

    Session:
      type: object
      required: [sessionToken, expiresAt, user]
      properties:
        sessionToken: { type: string }
        expiresAt: { type: string, format: date-time, description: When this token expires. }
        user: { $ref: '#/components/schemas/User' }

    User:
      allOf:
        - $ref: '#/components/schemas/Entitlement'
        - type: object
          required: [id, authProvider, createdAt]
          properties:
            id: { type: string }
            authProvider: { $ref: '#/components/schemas/AuthProvider' }
            createdAt: { type: string, format: date-time }

    Entitlement:
      type: object
      required: [entitlement, entitlementExpiresAt]
      properties:
        entitlement: { $ref: '#/components/schemas/Tier' }
        entitlementExpiresAt:
          type: string
          format: date-time
          nullable: true
          description: The first instant without Premium. Null on the free tier.

    PreferenceFields:
      type: object
      required: [diets, cuisineFilter, units, updatedAt]
      properties:
        diets: { type: array, items: { $ref: '#/components/schemas/Diet' } }
        cuisineFilter:
          nullable: true
          x-go-type: Cuisine
          allOf: [{ $ref: '#/components/schemas/Cuisine' }]
        units: { $ref: '#/components/schemas/Units' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    Preferences:
      description: '`diets` has no duplicates, and is in the order of `Diet`.'
      allOf:
        - $ref: '#/components/schemas/PreferenceFields'
        - type: object
          required: [dietsUpdatedAt]
          properties:
            dietsUpdatedAt: { $ref: '#/components/schemas/Timestamp' }

    PreferencesChange:
      description: '`dietsUpdatedAt` defaults to `updatedAt`.'
      allOf:
        - $ref: '#/components/schemas/PreferenceFields'
        - type: object
          properties:
            dietsUpdatedAt: { $ref: '#/components/schemas/Timestamp' }

    Favorite:
      type: object
      required: [placeId, tripLabel, createdAt, updatedAt]
      properties:
        placeId: { $ref: '#/components/schemas/PlaceId' }
        tripLabel: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    FavoriteChange:
      type: object
      description: A whole version of a favorite. `createdAt` defaults to `updatedAt`.
      required: [placeId, updatedAt]
      properties:
        placeId: { $ref: '#/components/schemas/PlaceId' }
        tripLabel:
          type: string
          nullable: true
          description: At most 40 code points after trimming. Absent or blank means null.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    FavoriteTombstone:
      type: object
      description: A deletion. Only a favorite with a later `updatedAt` replaces it.
      required: [placeId, updatedAt]
      properties:
        placeId: { $ref: '#/components/schemas/PlaceId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }

    FavoriteList:
      type: object
      required: [favorites, tombstones]
      properties:
        favorites:
          type: array
          description: Latest `createdAt` first, then by `placeId`.
          items: { $ref: '#/components/schemas/Favorite' }
        tombstones:
          type: array
          description: The account's latest 5,000 deletions.
          items: { $ref: '#/components/schemas/FavoriteTombstone' }

    LiveClientMessage:
      type: object
      description: Subscribes the socket to the changes of this token's user, and of no earlier one.
      required: [type, sessionToken]
      properties:
        type: { type: string, enum: [authenticate] }
        sessionToken: { type: string }

    WatchPlacesMessage:
      type: object
      description: |
        Replaces the set of places whose changes the socket receives, signed in or not. More than
        200 ids close the socket with code 1008.
      required: [type, placeIds]
      properties:
        type: { type: string, enum: [watch_places] }
        placeIds: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/PlaceId' } }

    PlaceChangedMessage:
      description: The new values of a watched place. An older change never follows a newer one.
      type: object
      required: [type, placeId, dietTags, dinerRating, dinerRatingCount]
      properties:
        type: { type: string, enum: [place_changed] }
        placeId: { $ref: '#/components/schemas/PlaceId' }
        dietTags: { type: array, items: { $ref: '#/components/schemas/DietTag' } }
        dinerRating: { type: number, format: double, nullable: true }
        dinerRatingCount: { type: integer }

    LiveServerMessage:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum:
            [ready, resync, watching, favorites_changed, preferences_changed, entitlement_changed]
          description: |
            `ready` answers `authenticate`, and `resync` says that messages may have been lost:
            after either, fetch everything again. `watching` answers `watch_places`. The others name
            the resource to fetch again, and also reach the device that made the change.
