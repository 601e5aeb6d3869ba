openapi: 3.0.3
info:
  title: Sumac API
  version: 1.0.0
  description: |
    The contract between the Sumac app and its server. `npm run generate` derives the Go and
    TypeScript types from this file. A query parameter that is not declared here is refused.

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
      responses:
        '200':
          description: Matches sorted by distance, then by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchResult' }
        default: { $ref: '#/components/responses/Failure' }

  /places/{placeId}:
    get:
      operationId: getPlace
      tags: [places]
      summary: Get one place, with the photos and reviews that the caller's tier allows.
      parameters:
        - $ref: '#/components/parameters/PlaceIdPath'
      responses:
        '200':
          description: The place. An unknown or retired `placeId` gives 404 `place_not_found`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceDetail' }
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

components:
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
        - invalid_signature
        - not_found
        - place_not_found
        - city_not_found
        - rate_limited
        - provider_unavailable
        - service_unavailable
        - internal_error

    PlaceId: { type: string, pattern: '^[A-Za-z0-9_-]+$', maxLength: 1024 }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Language: { type: string, enum: [en, fr, ja, tr, ar] }
    TravelMode: { type: string, enum: [walk, drive] }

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
      required: [diet, providerSignal, confirmCount, rejectCount, state, isMatch]
      properties:
        diet: { $ref: '#/components/schemas/Diet' }
        providerSignal: { type: boolean }
        confirmCount: { type: integer }
        rejectCount: { type: integer }
        state: { type: string, enum: [unverified, verified, disputed] }
        isMatch:
          type: boolean
          description: Whether a search for `diet` includes the place.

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
      required: [places, radiusM, limit, isStale, isPartial]
      properties:
        places: { type: array, items: { $ref: '#/components/schemas/NearbyPlace' } }
        radiusM: { type: integer, description: The radius after clamping. }
        limit: { type: integer, description: The result limit after clamping. }
        isStale: { type: boolean, description: The provider failed and the cache answered. }
        isPartial:
          type: boolean
          description: Part of the area is not covered yet. Repeating the search continues it.

    PlaceDetail:
      allOf:
        - $ref: '#/components/schemas/Place'
        - type: object
          required:
            [photos, lockedPhotoCount, reviews, lockedReviewCount, weeklyHours, attributions]
          properties:
            photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
            lockedPhotoCount: { type: integer }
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
