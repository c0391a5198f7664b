openapi: 3.1.0
info:
  title: TroFare API
  version: 1.0.0
  description: Every HTTP endpoint. api.md explains the conventions, socket events and limits.
servers:
  - url: http://localhost:3000
security:
  - session: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The instance is healthy.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status: { const: ok }
        default: { $ref: '#/components/responses/CommonError' }

  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a sign-in code
      description: The code lasts 10 minutes, works once, allows 5 attempts and replaces any earlier one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { type: string, format: idn-email }
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '503': { $ref: '#/components/responses/Unavailable', description: 'mail_unavailable' }
        default: { $ref: '#/components/responses/CommonError' }

  /auth/verify-code:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { type: string, format: idn-email }
                code: { type: string, pattern: '^\d{6}$' }
      responses:
        '200':
          description: The first sign-in creates the account.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [token, user]
                properties:
                  token: { type: string }
                  user: { $ref: '#/components/schemas/User' }
        '400':
          { $ref: '#/components/responses/BadRequest', description: 'invalid_code, code_expired' }
        default: { $ref: '#/components/responses/CommonError' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the caller's token
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        default: { $ref: '#/components/responses/CommonError' }

  /me:
    get:
      operationId: getMe
      summary: Get the caller's account
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/CommonError' }
    patch:
      operationId: updateMe
      summary: Change the nickname, saved commute or alert settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                displayName: { type: string, minLength: 3, maxLength: 20 }
                savedRouteId: { $ref: '#/components/schemas/NullableTextId' }
                morningTime: { $ref: '#/components/schemas/ClockTime' }
                afternoonTime: { $ref: '#/components/schemas/ClockTime' }
                spikeAlerts: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/User' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'display_name_taken' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteMe
      summary: Delete the account with everything that it created
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        default: { $ref: '#/components/responses/CommonError' }

  /me/push-token:
    put:
      operationId: putMyPushToken
      summary: Send this session's alerts to a device
      description: A token belongs to the last session that registered it, until that session ends.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token, platform]
              properties:
                token:
                  { type: string, minLength: 1, maxLength: 1024, description: 'From APNs or FCM' }
                platform: { type: string, enum: [ios, android] }
      responses:
        '200':
          description: When `isPushEnabled` is false, the server has no relay and the app schedules its own alerts.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [isPushEnabled]
                properties:
                  isPushEnabled: { type: boolean }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteMyPushToken
      summary: Stop pushes to this session
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        default: { $ref: '#/components/responses/CommonError' }

  /me/item-counts:
    get:
      operationId: getMyItemCounts
      summary: Count the caller's reports and posts
      responses:
        '200':
          description: Hidden items are included.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [itemCounts]
                properties:
                  itemCounts: { $ref: '#/components/schemas/ItemCounts' }
        default: { $ref: '#/components/responses/CommonError' }

  /me/reports:
    get:
      operationId: getMyReports
      summary: List the caller's reports of one kind
      parameters:
        - $ref: '#/components/parameters/ReportKind'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 20 reports, newest first. Hidden ones are included.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [reports, nextCursor]
                properties:
                  reports: { type: array, items: { $ref: '#/components/schemas/Report' } }
                  nextCursor: { $ref: '#/components/schemas/NullableText' }
        default: { $ref: '#/components/responses/CommonError' }

  /me/posts:
    get:
      operationId: getMyPosts
      summary: List the caller's posts, hidden ones included
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/PostPage' }
        default: { $ref: '#/components/responses/CommonError' }

  /me/incident-ids:
    get:
      operationId: getMyIncidentIds
      summary: List the active incidents that the caller reported or confirmed
      responses:
        '200':
          description: Incident ids.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [reportedIncidentIds, confirmedIncidentIds]
                properties:
                  reportedIncidentIds: { type: array, items: { $ref: '#/components/schemas/Uuid' } }
                  confirmedIncidentIds:
                    { type: array, items: { $ref: '#/components/schemas/Uuid' } }
        default: { $ref: '#/components/responses/CommonError' }

  /me/blocks:
    get:
      operationId: getMyBlocks
      summary: List the authors that the caller has blocked
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [blocks]
                properties:
                  blocks: { type: array, items: { $ref: '#/components/schemas/Restriction' } }
        default: { $ref: '#/components/responses/CommonError' }

  /me/blocks/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    delete:
      operationId: deleteMyBlock
      summary: Unblock an author
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /stations:
    get:
      operationId: getStations
      summary: List all stations
      security: []
      responses:
        '200':
          description: Ordered by id.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [stations]
                properties:
                  stations: { type: array, items: { $ref: '#/components/schemas/Station' } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }

  /stations/{id}:
    parameters: [{ $ref: '#/components/parameters/TextId' }]
    get:
      operationId: getStation
      summary: Get a station with its queue over the last 3 hours
      security: []
      responses:
        '200':
          description: Both lists are newest first. `queueReports` holds up to 50 reports, and `queueHistory` the newest of each chart interval.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [station, queue, queueReports, queueHistory]
                properties:
                  station: { $ref: '#/components/schemas/Station' }
                  queue: { oneOf: [{ $ref: '#/components/schemas/Queue' }, { type: 'null' }] }
                  queueReports: { type: array, items: { $ref: '#/components/schemas/QueueReport' } }
                  queueHistory: { type: array, items: { $ref: '#/components/schemas/Queue' } }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /queues:
    get:
      operationId: getQueues
      summary: List the current queues
      security: []
      responses:
        '200':
          description: Each station's newest report, if it is at most 45 minutes old.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [queues]
                properties:
                  queues: { type: array, items: { $ref: '#/components/schemas/StationQueue' } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }

  /routes:
    get:
      operationId: getRoutes
      summary: List all routes with their fares
      security: []
      responses:
        '200':
          description: The routes, and the newest national fare change in effect.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [routes, fareChange]
                properties:
                  routes: { type: array, items: { $ref: '#/components/schemas/Route' } }
                  fareChange:
                    { oneOf: [{ $ref: '#/components/schemas/FareChange' }, { type: 'null' }] }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }

  /routes/{id}:
    parameters: [{ $ref: '#/components/parameters/TextId' }]
    get:
      operationId: getRoute
      summary: Get a route with its reports, incidents and fare trend
      security: []
      responses:
        '200':
          description: The last 20 reports and 30 days of daily medians. `vehicleFares` is empty unless the sample holds both vehicles.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required:
                  [
                    route,
                    fareReports,
                    incidents,
                    fareTrend,
                    vehicleFares,
                    fareChange,
                    fareSinceChange,
                  ]
                properties:
                  route: { $ref: '#/components/schemas/RouteWithRange' }
                  fareReports: { type: array, items: { $ref: '#/components/schemas/FareReport' } }
                  incidents: { type: array, items: { $ref: '#/components/schemas/Incident' } }
                  fareTrend: { type: array, items: { $ref: '#/components/schemas/DailyFare' } }
                  vehicleFares: { type: array, items: { $ref: '#/components/schemas/VehicleFare' } }
                  fareChange:
                    { oneOf: [{ $ref: '#/components/schemas/FareChange' }, { type: 'null' }] }
                  fareSinceChange:
                    { oneOf: [{ $ref: '#/components/schemas/SampleFare' }, { type: 'null' }] }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /routes/{id}/watch-payload:
    parameters: [{ $ref: '#/components/parameters/TextId' }]
    get:
      operationId: getWatchPayload
      summary: Get a route's fare and origin queue as display text
      security: []
      responses:
        '200':
          description: From `expiresAt` on, the watch shows `expiredQueue` instead of `queue`.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [routeLabel, fare, queue, expiredQueue, expiresAt]
                properties:
                  routeLabel: { type: string }
                  fare: { $ref: '#/components/schemas/WatchFare' }
                  queue: { $ref: '#/components/schemas/WatchQueue' }
                  expiredQueue: { $ref: '#/components/schemas/WatchQueue' }
                  expiresAt: { $ref: '#/components/schemas/NullableTimestamp' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /route-suggestions:
    post:
      operationId: suggestRoute
      summary: Suggest a missing route
      description: Give each end as either a station id or a name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                originStationId: { $ref: '#/components/schemas/TextId' }
                originName: { $ref: '#/components/schemas/Name' }
                destStationId: { $ref: '#/components/schemas/TextId' }
                destName: { $ref: '#/components/schemas/Name' }
                note: { $ref: '#/components/schemas/Note' }
      responses:
        '201':
          description: It replaces an open suggestion by the caller with the same ends.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [routeSuggestion]
                properties:
                  routeSuggestion: { $ref: '#/components/schemas/RouteSuggestion' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409':
          { $ref: '#/components/responses/Conflict', description: 'route_exists, suggestion_limit' }
        default: { $ref: '#/components/responses/CommonError' }

  /fare-reports:
    post:
      operationId: createFareReport
      summary: Create a fare report
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [routeId, amount, vehicle]
              properties:
                id: { $ref: '#/components/schemas/ClientId' }
                routeId: { $ref: '#/components/schemas/TextId' }
                amount: { $ref: '#/components/schemas/Amount' }
                vehicle: { $ref: '#/components/schemas/Vehicle' }
                note: { $ref: '#/components/schemas/Note' }
                ageSeconds: { $ref: '#/components/schemas/AgeSeconds' }
      responses:
        '200': { $ref: '#/components/responses/FareReportAward' }
        '201': { $ref: '#/components/responses/FareReportAward' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409':
          {
            $ref: '#/components/responses/Conflict',
            description: 'report_limit, report_deleted, conflict',
          }
        default: { $ref: '#/components/responses/CommonError' }

  /fare-reports/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    patch:
      operationId: updateFareReport
      summary: Edit a fare report as its author
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                amount: { $ref: '#/components/schemas/Amount' }
                vehicle: { $ref: '#/components/schemas/Vehicle' }
                note: { $ref: '#/components/schemas/Note' }
      responses:
        '200':
          description: An edit adds no points and keeps the time.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [fareReport, user]
                properties:
                  fareReport: { $ref: '#/components/schemas/FareReport' }
                  user: { $ref: '#/components/schemas/User' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteFareReport
      summary: Delete a fare report as its author, removing its points
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /fare-reports/{id}/flag:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: flagFareReport
      summary: Send a fare report to review
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '403': { $ref: '#/components/responses/Forbidden', description: 'own_item' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /queue-reports:
    post:
      operationId: createQueueReport
      summary: Create a queue report
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [stationId, level]
              properties:
                id: { $ref: '#/components/schemas/ClientId' }
                stationId: { $ref: '#/components/schemas/TextId' }
                level: { $ref: '#/components/schemas/QueueLevel' }
                waitMin: { $ref: '#/components/schemas/WaitMinutes' }
                ageSeconds: { $ref: '#/components/schemas/AgeSeconds' }
      responses:
        '200': { $ref: '#/components/responses/QueueReportAward' }
        '201': { $ref: '#/components/responses/QueueReportAward' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'report_deleted, conflict' }
        default: { $ref: '#/components/responses/CommonError' }

  /queue-reports/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    patch:
      operationId: updateQueueReport
      summary: Edit a queue report as its author
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                level: { $ref: '#/components/schemas/QueueLevel' }
                waitMin: { $ref: '#/components/schemas/WaitMinutes' }
      responses:
        '200':
          description: An edit adds no points and keeps the time.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [queueReport, user]
                properties:
                  queueReport: { $ref: '#/components/schemas/QueueReport' }
                  user: { $ref: '#/components/schemas/User' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteQueueReport
      summary: Delete a queue report as its author, removing its points
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /incidents:
    get:
      operationId: getIncidents
      summary: List the active incidents
      security: []
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [incidents]
                properties:
                  incidents: { type: array, items: { $ref: '#/components/schemas/Incident' } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: createIncident
      summary: Create an incident
      description: Give `stationId`, or a `lat` and `lng` in Ghana. Coordinates are rounded to 3 decimals.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [type]
              properties:
                id: { $ref: '#/components/schemas/ClientId' }
                type: { $ref: '#/components/schemas/IncidentType' }
                stationId: { $ref: '#/components/schemas/NullableTextId' }
                lat: { $ref: '#/components/schemas/Latitude' }
                lng: { $ref: '#/components/schemas/Longitude' }
                routeId: { $ref: '#/components/schemas/NullableTextId' }
                note: { $ref: '#/components/schemas/Note' }
                ageSeconds: { $ref: '#/components/schemas/AgeSeconds' }
      responses:
        '200': { $ref: '#/components/responses/IncidentAward' }
        '201': { $ref: '#/components/responses/IncidentAward' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'report_deleted, conflict' }
        default: { $ref: '#/components/responses/CommonError' }

  /incidents/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    patch:
      operationId: updateIncident
      summary: Edit an incident as its author
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                type: { $ref: '#/components/schemas/IncidentType' }
                note: { $ref: '#/components/schemas/Note' }
      responses:
        '200':
          description: An edit adds no points and keeps the time.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [incident, user]
                properties:
                  incident: { $ref: '#/components/schemas/Incident' }
                  user: { $ref: '#/components/schemas/User' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteIncident
      summary: Delete an incident as its author, removing its points
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /incidents/{id}/flag:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: flagIncident
      summary: Send an incident to review
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '403': { $ref: '#/components/responses/Forbidden', description: 'own_item' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /incidents/{id}/confirm:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: confirmIncident
      summary: Confirm that an incident is still there
      responses:
        '200':
          description: Each user extends it once by an hour, up to 6 hours in all.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [incident]
                properties:
                  incident: { $ref: '#/components/schemas/Incident' }
        '403': { $ref: '#/components/responses/Forbidden', description: 'own_item' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'incident_expired' }
        default: { $ref: '#/components/responses/CommonError' }

  /departures:
    get:
      operationId: getDepartures
      summary: Get the train timetable
      security: []
      responses:
        '200':
          description: Departures are ordered by time.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [railLines, departures]
                properties:
                  railLines: { type: array, items: { $ref: '#/components/schemas/RailLine' } }
                  departures: { type: array, items: { $ref: '#/components/schemas/Departure' } }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }

  /departures/{id}/delay:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: flagDelay
      summary: Flag a departure as delayed
      description: Allowed from 60 minutes before the departure until 5 minutes after it.
      responses:
        '200': { $ref: '#/components/responses/Departure' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'delay_window_closed' }
        default: { $ref: '#/components/responses/CommonError' }

  /posts:
    get:
      operationId: getPosts
      summary: List the feed, without authors that the caller has blocked
      security: [{}, { session: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/PostPage' }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: createPost
      summary: Publish a post
      description: A post needs `text` or `photoKey`. `ageSeconds` is accepted and ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                id: { $ref: '#/components/schemas/ClientId' }
                text: { $ref: '#/components/schemas/PostText' }
                stationId: { $ref: '#/components/schemas/NullableTextId' }
                routeId: { $ref: '#/components/schemas/NullableTextId' }
                photoKey: { $ref: '#/components/schemas/NullableUuid' }
                ageSeconds: { $ref: '#/components/schemas/AgeSeconds' }
      responses:
        '200': { $ref: '#/components/responses/Post' }
        '201': { $ref: '#/components/responses/Post' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'post_deleted, conflict' }
        default: { $ref: '#/components/responses/CommonError' }

  /posts/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    patch:
      operationId: updatePost
      summary: Edit a post as its author, within 15 minutes
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                text: { $ref: '#/components/schemas/PostText' }
                stationId: { $ref: '#/components/schemas/NullableTextId' }
                routeId: { $ref: '#/components/schemas/NullableTextId' }
      responses:
        '200': { $ref: '#/components/responses/Post' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'edit_window_closed' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deletePost
      summary: Delete a post with its photo, as its author
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /posts/{id}/like:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    put:
      operationId: likePost
      summary: Like a post
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: unlikePost
      summary: Remove a like
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /posts/{id}/flag:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: flagPost
      summary: Flag a post as abuse
      description: Flags from 3 users hide the post.
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '403': { $ref: '#/components/responses/Forbidden', description: 'own_item' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /posts/{id}/block-author:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: blockAuthor
      summary: Remove the author's posts from the caller's feed
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '403': { $ref: '#/components/responses/Forbidden', description: 'own_item' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /media:
    post:
      operationId: uploadPhoto
      summary: Upload a JPEG, PNG or WebP photo of up to 2 MiB
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [photo]
              properties:
                photo: { type: string, contentMediaType: application/octet-stream }
      responses:
        '201':
          description: The uploader can attach the photo to one post within 12 hours.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [photoKey]
                properties:
                  photoKey: { $ref: '#/components/schemas/Uuid' }
        '413': { $ref: '#/components/responses/TooLarge', description: 'photo_too_large' }
        '415': { $ref: '#/components/responses/UnsupportedType', description: 'invalid_photo' }
        '503': { $ref: '#/components/responses/Unavailable', description: 'media_unavailable' }
        default: { $ref: '#/components/responses/CommonError' }

  /media/{key}:
    parameters: [{ $ref: '#/components/parameters/PhotoKey' }]
    get:
      operationId: getPhoto
      summary: Get a photo
      description: A photo is public while its post is visible. Otherwise only its uploader and admins get it.
      security: [{}, { session: [] }]
      parameters:
        - $ref: '#/components/parameters/PhotoSize'
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable', description: 'media_unavailable' }
        default: { $ref: '#/components/responses/CommonError' }

  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Get the top 50 users
      security: [{}, { session: [] }]
      parameters:
        - $ref: '#/components/parameters/Period'
      responses:
        '200':
          description: Equal points share a rank. `ownEntry` is null for a guest or a user with 0 points.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [leaderboardEntries, ownEntry]
                properties:
                  leaderboardEntries:
                    { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
                  ownEntry:
                    { oneOf: [{ $ref: '#/components/schemas/LeaderboardEntry' }, { type: 'null' }] }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/stations:
    post:
      operationId: createStation
      summary: Create a station
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StationInput'
              required: [name, lat, lng, isMajor, kind]
      responses:
        '201': { $ref: '#/components/responses/Station' }
        '409': { $ref: '#/components/responses/Conflict', description: 'station_exists' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/stations/{id}:
    parameters: [{ $ref: '#/components/parameters/TextId' }]
    patch:
      operationId: updateStation
      summary: Edit a station
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StationInput'
      responses:
        '200': { $ref: '#/components/responses/Station' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'station_exists' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteStation
      summary: Delete a station
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'station_in_use' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/routes:
    post:
      operationId: createRoute
      summary: Create a route
      description: Creating a deleted route again restores it with its reports.
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteInput'
      responses:
        '201': { $ref: '#/components/responses/Route' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'route_exists' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/routes/{id}:
    parameters: [{ $ref: '#/components/parameters/TextId' }]
    patch:
      operationId: updateRoute
      summary: Edit a route
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              minProperties: 1
              additionalProperties: false
              properties:
                label: { $ref: '#/components/schemas/Label' }
                viaStationIds: { $ref: '#/components/schemas/StationIds' }
                isConfirmed: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Route' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteRoute
      summary: Delete a route
      description: Its reports and points remain. Saved commutes on it are cleared.
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/rail-lines:
    post:
      operationId: createRailLine
      summary: Create a rail line
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RailLineInput'
              required: [name, stationIds]
      responses:
        '201': { $ref: '#/components/responses/RailLine' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'rail_line_exists' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/rail-lines/{id}:
    parameters: [{ $ref: '#/components/parameters/TextId' }]
    patch:
      operationId: updateRailLine
      summary: Edit a rail line
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RailLineInput'
      responses:
        '200': { $ref: '#/components/responses/RailLine' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409':
          {
            $ref: '#/components/responses/Conflict',
            description: 'station_in_use, rail_line_exists',
          }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteRailLine
      summary: Delete a rail line
      description: Its departures are deleted too.
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/departures:
    post:
      operationId: createDeparture
      summary: Create a departure
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartureInput'
              required: [lineId, fromStationId, toStationId, departTime, days]
      responses:
        '201': { $ref: '#/components/responses/Departure' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'departure_exists' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/departures/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    patch:
      operationId: updateDeparture
      summary: Edit a departure
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartureInput'
      responses:
        '200': { $ref: '#/components/responses/Departure' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'departure_exists' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteDeparture
      summary: Delete a departure
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/fare-changes:
    get:
      operationId: getFareChanges
      summary: List the national fare changes
      security: [{ session: [admin] }]
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [fareChanges]
                properties:
                  fareChanges: { type: array, items: { $ref: '#/components/schemas/FareChange' } }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: createFareChange
      summary: Record a national fare change
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [percent, effectiveDate]
              properties:
                percent: { $ref: '#/components/schemas/Percent' }
                effectiveDate: { type: string, format: date }
      responses:
        '201':
          description: It takes effect at 00:00 on its date.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [fareChange]
                properties:
                  fareChange: { $ref: '#/components/schemas/FareChange' }
        '409': { $ref: '#/components/responses/Conflict', description: 'fare_change_exists' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/fare-changes/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    delete:
      operationId: deleteFareChange
      summary: Delete a national fare change
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/review:
    get:
      operationId: getReviewItems
      summary: List flagged items, hidden items and route suggestions
      security: [{ session: [admin] }]
      responses:
        '200':
          description: Oldest first. Each kind has up to 100 pending and 100 hidden items.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [reviewItems]
                properties:
                  reviewItems: { type: array, items: { $ref: '#/components/schemas/ReviewItem' } }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/review/{kind}/{id}:
    parameters:
      [{ $ref: '#/components/parameters/ItemKind' }, { $ref: '#/components/parameters/Uuid' }]
    delete:
      operationId: deleteReviewItem
      summary: Delete any report or post
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/review/{kind}/{id}/hide:
    parameters:
      [{ $ref: '#/components/parameters/ItemKind' }, { $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: hideItem
      summary: Hide an item, withholding its points
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/review/{kind}/{id}/restore:
    parameters:
      [{ $ref: '#/components/parameters/ItemKind' }, { $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: restoreItem
      summary: Show an item again, dismissing its flags and returning its points
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/review/{kind}/{id}/suspend-author:
    parameters:
      [{ $ref: '#/components/parameters/ItemKind' }, { $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: suspendAuthor
      summary: Stop an item's author from publishing
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'author_is_admin' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/route-suggestions/{id}/accept:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    post:
      operationId: acceptSuggestion
      summary: Create a route from a suggestion
      security: [{ session: [admin] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteInput'
      responses:
        '201': { $ref: '#/components/responses/Route' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict', description: 'route_exists' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/route-suggestions/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    delete:
      operationId: declineSuggestion
      summary: Decline a suggestion
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/suspensions:
    get:
      operationId: getSuspensions
      summary: List the suspensions
      security: [{ session: [admin] }]
      responses:
        '200':
          description: Newest first. `author` is null for a deleted account.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [suspensions]
                properties:
                  suspensions: { type: array, items: { $ref: '#/components/schemas/Restriction' } }
        default: { $ref: '#/components/responses/CommonError' }

  /admin/suspensions/{id}:
    parameters: [{ $ref: '#/components/parameters/Uuid' }]
    delete:
      operationId: deleteSuspension
      summary: Lift a suspension
      security: [{ session: [admin] }]
      responses:
        '204': { $ref: '#/components/responses/Empty' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, description: The token from `POST /auth/verify-code`. }

  parameters:
    TextId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/TextId' } }
    Uuid: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    PhotoKey: { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    PhotoSize: { name: size, in: query, schema: { enum: [full, thumbnail], default: full } }
    ItemKind:
      name: kind
      in: path
      required: true
      schema: { enum: [fare, queue, incident, post] }
    ReportKind: { name: kind, in: query, required: true, schema: { enum: [fare, queue, incident] } }
    Period: { name: period, in: query, schema: { enum: [week, all], default: week } }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string }

  responses:
    Empty: { description: Done. }
    NotModified: { description: The ETag in `If-None-Match` is current. }
    Photo:
      description: An upright JPEG without metadata.
      content: { image/jpeg: {} }
    User:
      description: The caller's account.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [user]
            properties:
              user: { $ref: '#/components/schemas/User' }
    Station:
      description: The saved station.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [station]
            properties:
              station: { $ref: '#/components/schemas/Station' }
    Route:
      description: The saved route.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [route]
            properties:
              route: { $ref: '#/components/schemas/Route' }
    RailLine:
      description: The saved rail line.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [railLine]
            properties:
              railLine: { $ref: '#/components/schemas/RailLine' }
    Departure:
      description: The saved departure.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [departure]
            properties:
              departure: { $ref: '#/components/schemas/Departure' }
    Post:
      description: The saved post. A repeated `id` gives 200.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [post]
            properties:
              post: { $ref: '#/components/schemas/Post' }
    PostPage:
      description: Up to 20 posts, newest first.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [posts, nextCursor]
            properties:
              posts: { type: array, items: { $ref: '#/components/schemas/Post' } }
              nextCursor: { $ref: '#/components/schemas/NullableText' }
    FareReportAward:
      description: 201 for a new report. A repeated `id` gives 200 with the first award.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [fareReport, award, user]
            properties:
              fareReport: { $ref: '#/components/schemas/FareReport' }
              award: { $ref: '#/components/schemas/Award' }
              user: { $ref: '#/components/schemas/User' }
    QueueReportAward:
      description: 201 for a new report. A repeated `id` gives 200 with the first award.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [queueReport, award, user]
            properties:
              queueReport: { $ref: '#/components/schemas/QueueReport' }
              award: { $ref: '#/components/schemas/Award' }
              user: { $ref: '#/components/schemas/User' }
    IncidentAward:
      description: 201 for a new report. A repeated `id` gives 200 with the first award.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [incident, award, user]
            properties:
              incident: { $ref: '#/components/schemas/Incident' }
              award: { $ref: '#/components/schemas/Award' }
              user: { $ref: '#/components/schemas/User' }
    CommonError:
      description: |
        An error that is not particular to one endpoint.

        - 400 `invalid_input`: `fields` has a message for each invalid field.
        - 401 `unauthorized`: the token is missing or revoked.
        - 403 `forbidden`: the caller is not the author, or not an admin.
        - 403 `suspended`: the caller may not publish.
        - 409 `conflict`: a value is in use, or a simultaneous request deleted something needed.
        - 413 `body_too_large`: the JSON body exceeds 16 KiB.
        - 415 `unsupported_media_type`: the body is not JSON.
        - 429 `rate_limited`: see `Retry-After`.
        - 503 `database_unavailable`: retry later.

        A 500 has the code `internal_error`. It is a server defect, so no schema allows it.
      headers:
        Retry-After: { description: Seconds to wait after a 429., schema: { type: integer } }
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum:
                      [
                        invalid_input,
                        unauthorized,
                        forbidden,
                        suspended,
                        conflict,
                        body_too_large,
                        unsupported_media_type,
                        rate_limited,
                        database_unavailable,
                      ]
    BadRequest:
      description: The input is invalid.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum: [invalid_input, invalid_code, code_expired]
    Forbidden:
      description: The caller may not do this.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum: [forbidden, suspended, own_item]
    NotFound:
      description: The code names what is missing. `not_found` means an unknown path or a malformed id.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum:
                      [
                        not_found,
                        station_not_found,
                        route_not_found,
                        rail_line_not_found,
                        departure_not_found,
                        fare_report_not_found,
                        queue_report_not_found,
                        incident_not_found,
                        post_not_found,
                        photo_not_found,
                        fare_change_not_found,
                        route_suggestion_not_found,
                        suspension_not_found,
                      ]
    Conflict:
      description: The request conflicts with stored data.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum:
                      [
                        conflict,
                        report_limit,
                        report_deleted,
                        post_deleted,
                        incident_expired,
                        delay_window_closed,
                        edit_window_closed,
                        display_name_taken,
                        station_exists,
                        route_exists,
                        rail_line_exists,
                        departure_exists,
                        suggestion_limit,
                        station_in_use,
                        fare_change_exists,
                        author_is_admin,
                      ]
    TooLarge:
      description: The body is too large.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum: [body_too_large, photo_too_large]
    UnsupportedType:
      description: The body has an unsupported format.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum: [unsupported_media_type, invalid_photo]
    Unavailable:
      description: A dependency failed. Retry later.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
            properties:
              error:
                properties:
                  code:
                    enum: [database_unavailable, mail_unavailable, media_unavailable]

  # A schema named *Fields is a base. The schemas that extend it forbid other properties.
  schemas:
    Uuid: { type: string, format: uuid }
    NullableUuid: { type: [string, 'null'], format: uuid }
    ClientId: { type: string, format: uuid, description: Makes the request safe to repeat. }
    TextId: { type: string, pattern: '^[a-z0-9_-]{1,100}$' }
    NullableTextId: { type: [string, 'null'], pattern: '^[a-z0-9_-]{1,100}$' }
    StationIds:
      type: array
      items: { $ref: '#/components/schemas/TextId' }
      maxItems: 40
      uniqueItems: true
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: [string, 'null'], format: date-time }
    ClockTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', description: Accra time. }
    Days:
      type: array
      description: 0 is Sunday.
      items: { type: integer, minimum: 0, maximum: 6 }
      minItems: 1
      uniqueItems: true
    AgeSeconds:
      type: number
      description: How long ago the user made the report.
      minimum: 0
      maximum: 31536000
      default: 0
    Count: { type: integer, minimum: 0 }
    Amount: { type: number, minimum: 0.5, maximum: 200, description: GHS with up to 2 decimals. }
    Percent: { type: number, minimum: -50, maximum: 100, description: Not 0. Up to 1 decimal. }
    WaitMinutes: { type: [integer, 'null'], minimum: 0, maximum: 180 }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    NullableText: { type: [string, 'null'] }
    Name: { type: string, minLength: 1, maxLength: 60 }
    Label: { type: [string, 'null'], maxLength: 130 }
    Note: { type: [string, 'null'], maxLength: 140 }
    PostText: { type: [string, 'null'], maxLength: 280 }
    Level: { enum: [passenger, regular, navigator, road_master, legend] }
    Vehicle: { enum: [trotro, bus] }
    QueueLevel: { enum: [none, short, long, very_long] }
    IncidentType: { enum: [traffic, accident, road_work, police_checkpoint] }
    StationKind: { enum: [trotro, rail, both] }

    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }

    ErrorDetail:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string } }

    Author:
      type: object
      additionalProperties: false
      required: [displayName, level]
      properties:
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }

    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          displayName,
          level,
          role,
          points,
          weeklyPoints,
          savedRouteId,
          morningTime,
          afternoonTime,
          spikeAlerts,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        role: { enum: [commuter, admin] }
        points: { $ref: '#/components/schemas/Count' }
        weeklyPoints: { $ref: '#/components/schemas/Count' }
        savedRouteId: { $ref: '#/components/schemas/NullableTextId' }
        morningTime: { $ref: '#/components/schemas/ClockTime' }
        afternoonTime: { $ref: '#/components/schemas/ClockTime' }
        spikeAlerts: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    ItemCounts:
      type: object
      additionalProperties: false
      required: [fare, queue, incident, post]
      properties:
        fare: { $ref: '#/components/schemas/Count' }
        queue: { $ref: '#/components/schemas/Count' }
        incident: { $ref: '#/components/schemas/Count' }
        post: { $ref: '#/components/schemas/Count' }

    Award:
      type: object
      additionalProperties: false
      required: [points, reason]
      properties:
        points: { $ref: '#/components/schemas/Count' }
        reason: { enum: [null, outlier, cooldown, daily_limit, stale] }

    LeaderboardEntry:
      type: object
      additionalProperties: false
      required: [rank, displayName, level, points]
      properties:
        rank: { type: integer, minimum: 1 }
        displayName: { type: string }
        level: { $ref: '#/components/schemas/Level' }
        points: { $ref: '#/components/schemas/Count' }

    Restriction:
      type: object
      description: A block or a suspension.
      additionalProperties: false
      required: [id, author, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        author: { oneOf: [{ $ref: '#/components/schemas/Author' }, { type: 'null' }] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    Station:
      type: object
      additionalProperties: false
      required: [id, name, aliases, area, lat, lng, isMajor, kind]
      properties:
        id: { $ref: '#/components/schemas/TextId' }
        name: { $ref: '#/components/schemas/Name' }
        aliases: { type: array, items: { $ref: '#/components/schemas/Name' }, maxItems: 10 }
        area: { type: [string, 'null'], maxLength: 60 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isMajor: { type: boolean }
        kind: { $ref: '#/components/schemas/StationKind' }

    StationInput:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        aliases: { type: array, items: { $ref: '#/components/schemas/Name' }, maxItems: 10 }
        area: { type: [string, 'null'], maxLength: 60 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isMajor: { type: boolean }
        kind: { $ref: '#/components/schemas/StationKind' }

    RailLine:
      type: object
      additionalProperties: false
      required: [id, name, stationIds, timetableSource, timetableDate, isConfirmed]
      properties:
        id: { $ref: '#/components/schemas/TextId' }
        name: { $ref: '#/components/schemas/Name' }
        stationIds: { $ref: '#/components/schemas/StationIds' }
        timetableSource: { $ref: '#/components/schemas/Label' }
        timetableDate: { type: [string, 'null'], format: date }
        isConfirmed: { type: boolean }

    RailLineInput:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        stationIds: { $ref: '#/components/schemas/StationIds' }
        timetableSource: { $ref: '#/components/schemas/Label' }
        timetableDate: { type: [string, 'null'], format: date }
        isConfirmed: { type: boolean }

    Departure:
      type: object
      additionalProperties: false
      required: [id, lineId, fromStationId, toStationId, departTime, days, delayedFlagAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        lineId: { $ref: '#/components/schemas/TextId' }
        fromStationId: { $ref: '#/components/schemas/TextId' }
        toStationId: { $ref: '#/components/schemas/TextId' }
        departTime: { $ref: '#/components/schemas/ClockTime' }
        days: { $ref: '#/components/schemas/Days' }
        delayedFlagAt: { $ref: '#/components/schemas/NullableTimestamp' }

    DepartureInput:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        lineId: { $ref: '#/components/schemas/TextId' }
        fromStationId: { $ref: '#/components/schemas/TextId' }
        toStationId: { $ref: '#/components/schemas/TextId' }
        departTime: { $ref: '#/components/schemas/ClockTime' }
        days: { $ref: '#/components/schemas/Days' }
        delayedFlagAt: { type: 'null', description: Clears the delay flag. }

    RouteInput:
      type: object
      additionalProperties: false
      required: [originStationId, destStationId]
      properties:
        originStationId: { $ref: '#/components/schemas/TextId' }
        destStationId: { $ref: '#/components/schemas/TextId' }
        label: { $ref: '#/components/schemas/Label' }
        viaStationIds: { $ref: '#/components/schemas/StationIds' }
        isConfirmed: { type: boolean, default: true }

    RouteFields:
      type: object
      required:
        [
          id,
          originStationId,
          destStationId,
          viaStationIds,
          label,
          isConfirmed,
          currentFare,
          fareUpdatedAt,
          reportCount,
          isOlderData,
          predatesFareChange,
        ]
      properties:
        id: { $ref: '#/components/schemas/TextId' }
        originStationId: { $ref: '#/components/schemas/TextId' }
        destStationId: { $ref: '#/components/schemas/TextId' }
        viaStationIds: { $ref: '#/components/schemas/StationIds' }
        label: { type: string }
        isConfirmed: { type: boolean }
        currentFare: { oneOf: [{ $ref: '#/components/schemas/Amount' }, { type: 'null' }] }
        fareUpdatedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        reportCount: { $ref: '#/components/schemas/Count' }
        isOlderData: { type: boolean }
        predatesFareChange: { type: boolean }

    Route:
      type: object
      $ref: '#/components/schemas/RouteFields'
      unevaluatedProperties: false

    RouteWithRange:
      type: object
      $ref: '#/components/schemas/RouteFields'
      unevaluatedProperties: false
      required: [minFare, maxFare, riderCount]
      properties:
        minFare: { oneOf: [{ $ref: '#/components/schemas/Amount' }, { type: 'null' }] }
        maxFare: { oneOf: [{ $ref: '#/components/schemas/Amount' }, { type: 'null' }] }
        riderCount: { $ref: '#/components/schemas/Count' }

    DailyFare:
      type: object
      additionalProperties: false
      required: [date, fare]
      properties:
        date: { type: string, format: date }
        fare: { $ref: '#/components/schemas/Amount' }

    SampleFare:
      type: object
      additionalProperties: false
      required: [fare, reportCount]
      properties:
        fare: { $ref: '#/components/schemas/Amount' }
        reportCount: { $ref: '#/components/schemas/Count' }

    VehicleFare:
      type: object
      additionalProperties: false
      required: [vehicle, fare, reportCount]
      properties:
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        fare: { $ref: '#/components/schemas/Amount' }
        reportCount: { $ref: '#/components/schemas/Count' }

    FareChange:
      type: object
      additionalProperties: false
      required: [id, percent, effectiveDate]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        percent: { $ref: '#/components/schemas/Percent' }
        effectiveDate: { type: string, format: date }

    QueueFields:
      type: object
      required: [level, waitMin, observedAt]
      properties:
        level: { $ref: '#/components/schemas/QueueLevel' }
        waitMin: { $ref: '#/components/schemas/WaitMinutes' }
        observedAt: { $ref: '#/components/schemas/Timestamp' }

    Queue:
      type: object
      $ref: '#/components/schemas/QueueFields'
      unevaluatedProperties: false

    StationQueue:
      type: object
      $ref: '#/components/schemas/QueueFields'
      unevaluatedProperties: false
      required: [stationId]
      properties:
        stationId: { $ref: '#/components/schemas/TextId' }

    WatchFare:
      type: object
      additionalProperties: false
      required: [text, currencyText, amountText, staleText]
      properties:
        text: { type: string }
        currencyText: { type: string }
        amountText: { $ref: '#/components/schemas/NullableText' }
        staleText: { $ref: '#/components/schemas/NullableText' }

    WatchQueue:
      type: object
      additionalProperties: false
      required: [level, barCount, text, shortText, timeText, summaryText, accessibilityLabel]
      properties:
        level: { oneOf: [{ $ref: '#/components/schemas/QueueLevel' }, { type: 'null' }] }
        barCount: { $ref: '#/components/schemas/Count' }
        text: { type: string }
        shortText: { type: string }
        timeText: { $ref: '#/components/schemas/NullableText' }
        summaryText: { type: string }
        accessibilityLabel: { type: string }

    ItemFields:
      type: object
      required: [id, createdAt, author]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        author: { $ref: '#/components/schemas/Author' }

    FareReportFields:
      type: object
      $ref: '#/components/schemas/ItemFields'
      required: [status, observedAt, routeId, amount, vehicle, note, isCounted]
      properties:
        status: { enum: [visible, hidden] }
        observedAt: { $ref: '#/components/schemas/Timestamp' }
        routeId: { $ref: '#/components/schemas/TextId' }
        amount: { $ref: '#/components/schemas/Amount' }
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        note: { $ref: '#/components/schemas/Note' }
        isCounted: { type: boolean, description: False for an uncorroborated outlier. }

    FareReport:
      type: object
      $ref: '#/components/schemas/FareReportFields'
      unevaluatedProperties: false

    QueueReportFields:
      type: object
      $ref: '#/components/schemas/ItemFields'
      required: [status, observedAt, stationId, level, waitMin]
      properties:
        status: { enum: [visible, hidden] }
        observedAt: { $ref: '#/components/schemas/Timestamp' }
        stationId: { $ref: '#/components/schemas/TextId' }
        level: { $ref: '#/components/schemas/QueueLevel' }
        waitMin: { $ref: '#/components/schemas/WaitMinutes' }

    QueueReport:
      type: object
      $ref: '#/components/schemas/QueueReportFields'
      unevaluatedProperties: false

    IncidentFields:
      type: object
      $ref: '#/components/schemas/ItemFields'
      required:
        [status, observedAt, type, lat, lng, stationId, routeId, note, confirmCount, expiresAt]
      properties:
        status: { enum: [active, expired, hidden] }
        observedAt: { $ref: '#/components/schemas/Timestamp' }
        type: { $ref: '#/components/schemas/IncidentType' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        stationId: { $ref: '#/components/schemas/NullableTextId' }
        routeId: { $ref: '#/components/schemas/NullableTextId' }
        note: { $ref: '#/components/schemas/Note' }
        confirmCount: { $ref: '#/components/schemas/Count' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    Incident:
      type: object
      $ref: '#/components/schemas/IncidentFields'
      unevaluatedProperties: false

    Report:
      oneOf:
        - $ref: '#/components/schemas/FareReport'
        - $ref: '#/components/schemas/QueueReport'
        - $ref: '#/components/schemas/Incident'

    PostFields:
      type: object
      $ref: '#/components/schemas/ItemFields'
      required: [status, text, photoKey, stationId, routeId, likeCount]
      properties:
        status: { enum: [visible, hidden] }
        text: { $ref: '#/components/schemas/PostText' }
        photoKey: { $ref: '#/components/schemas/NullableUuid' }
        stationId: { $ref: '#/components/schemas/NullableTextId' }
        routeId: { $ref: '#/components/schemas/NullableTextId' }
        likeCount: { $ref: '#/components/schemas/Count' }

    Post:
      type: object
      $ref: '#/components/schemas/PostFields'
      unevaluatedProperties: false
      required: [photoSize, isLiked, isOwn]
      properties:
        photoSize: { oneOf: [{ $ref: '#/components/schemas/PhotoSize' }, { type: 'null' }] }
        isLiked: { type: boolean }
        isOwn: { type: boolean }

    PhotoSize:
      type: object
      additionalProperties: false
      required: [width, height]
      properties:
        width: { $ref: '#/components/schemas/Count' }
        height: { $ref: '#/components/schemas/Count' }

    RouteSuggestionFields:
      type: object
      required: [id, originStationId, originName, destStationId, destName, note, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        originStationId: { $ref: '#/components/schemas/NullableTextId' }
        originName: { $ref: '#/components/schemas/Name' }
        destStationId: { $ref: '#/components/schemas/NullableTextId' }
        destName: { $ref: '#/components/schemas/Name' }
        note: { $ref: '#/components/schemas/Note' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }

    RouteSuggestion:
      type: object
      $ref: '#/components/schemas/RouteSuggestionFields'
      unevaluatedProperties: false

    ReviewItem:
      type: object
      unevaluatedProperties: false
      required: [kind, author, flagCount, isPending]
      properties:
        kind: { type: string }
        author: { $ref: '#/components/schemas/Author' }
        flagCount: { $ref: '#/components/schemas/Count' }
        isPending: { type: boolean, description: False once an admin has hidden the item. }
      oneOf:
        - $ref: '#/components/schemas/FareReportFields'
          properties: { kind: { const: fare } }
        - $ref: '#/components/schemas/QueueReportFields'
          properties: { kind: { const: queue } }
        - $ref: '#/components/schemas/IncidentFields'
          properties: { kind: { const: incident } }
        - $ref: '#/components/schemas/PostFields'
          properties: { kind: { const: post } }
        - $ref: '#/components/schemas/RouteSuggestionFields'
          properties: { kind: { const: route_suggestion } }
