openapi: 3.0.3
info:
  title: Psalmkey API
  version: 1.0.0
  description: Songs, services and teams for the Psalmkey app.
paths:
  /auth/refresh:
    post:
      operationId: refreshToken
      description: Returns a token with a later expiry. The previous token stays valid.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/request:
    post:
      operationId: requestCode
      description: Emails a 6-digit code, which replaces any earlier one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes every token of this device.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for a token, and creates the account on first
        use.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /away-periods/{periodId}:
    put:
      operationId: saveAwayPeriod
      description: Saves one of the caller's own periods. Another user's period answers
        404.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: periodId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - away-periods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveAwayPeriodRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AwayPeriod'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AwayPeriodConflict'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteAwayPeriod
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: periodId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: version
        schema:
          type: integer
          minimum: 0
        description: When given, a newer record is not deleted.
      tags:
      - away-periods
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AwayPeriodConflict'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /calendar.ics:
    get:
      operationId: getCalendar
      description: The published and cancelled services to which the token's user
        is assigned.
      parameters:
      - in: query
        name: token
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - calendar.ics
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Answers 200 when the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateProfileRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteMe
      description: Deletes the account, and any team with no other member. Refuses
        a team's last leader.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/calendar-feed:
    get:
      operationId: getCalendarFeed
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: replaceCalendarFeed
      description: Returns a new private address, and revokes the previous one.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: revokeCalendarFeed
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/device-token:
    put:
      operationId: registerDeviceToken
      description: Registers the device for pushes until it signs out.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notes/{noteId}:
    put:
      operationId: saveNote
      description: Creates the note when `version` is 0. Another user's note answers
        404.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveNoteRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PersonalNote'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoteConflict'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteNote
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: noteId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: version
        schema:
          type: integer
          minimum: 0
        description: When given, a newer record is not deleted.
      tags:
      - notes
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoteConflict'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /pdf/extract:
    post:
      operationId: extractPdf
      description: Returns a best guess at the file's chart, for a member of any team.
        Stores nothing.
      tags:
      - pdf
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ExtractPdfRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtractedChart'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /services/{serviceId}:
    put:
      operationId: saveService
      description: Leaders only. Creates a draft when `version` is 0, and updates
        the service otherwise.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveServiceRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceConflict'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteService
      description: Leaders only. A published service must be cancelled first.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: version
        schema:
          type: integer
          minimum: 0
        description: When given, a newer record is not deleted.
      tags:
      - services
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceConflict'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /services/{serviceId}/cancel:
    post:
      operationId: cancelService
      description: Leaders only. Notifies the assigned members, unless the status
        is unchanged.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServiceVersionRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceConflict'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /services/{serviceId}/publish:
    post:
      operationId: publishService
      description: Leaders only. Notifies the assigned members, unless the status
        is unchanged.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServiceVersionRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceConflict'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /services/{serviceId}/rsvp:
    put:
      operationId: saveRsvp
      description: For assigned members. A decline notifies the leaders. The version
        does not change.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveRsvpRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /songs/{songId}:
    get:
      operationId: getSong
      parameters:
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - songs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Song'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: saveSong
      description: Creates the song when `version` is 0, and updates it otherwise.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - songs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveSongRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Song'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SongConflict'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteSong
      description: Leaders only. Answers 409 `song_in_use` while an upcoming service
        has the song.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: version
        schema:
          type: integer
          minimum: 0
        description: When given, a newer record is not deleted.
      tags:
      - songs
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SongConflict'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /songs/{songId}/pdf:
    get:
      operationId: downloadSongPdf
      description: Answers 404 `pdf_pending` until the device that chose the file
        has uploaded it.
      parameters:
      - in: query
        name: fileKey
        schema:
          type: string
          format: uuid
        description: The default is the song's current `pdfFileKey`.
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - songs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: uploadSongPdf
      description: |-
        With `fileKey`, adds that file and leaves the song's version; a repeat changes nothing.

        Without it, the file becomes the song's chart in a new version.
      parameters:
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - songs
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadPdfRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Song'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /songs/{songId}/revisions:
    get:
      operationId: listSongRevisions
      description: The song's history. To restore a revision, save its fields as the
        next version.
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          minimum: 0
        description: The last id of the previous page.
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - songs
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SongRevisionPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: saveDiscardedEdit
      description: Keeps the edit that was not chosen in a conflict. The song does
        not change.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
        description: Unique per mutation. A retry with the same key gets the first
          success again.
      - in: path
        name: songId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - songs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SongContentRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SongRevision'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams:
    get:
      operationId: listTeams
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Team'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: createTeam
      description: Creates a team that the caller leads.
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTeamRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/{teamId}:
    patch:
      operationId: updateTeam
      description: Leaders only.
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateTeamRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/{teamId}/charts:
    get:
      operationId: listCharts
      description: Songs with their chart text. An id that is not in the team's library
        is left out.
      parameters:
      - in: query
        name: ids
        schema:
          type: string
          minLength: 1
        description: Up to 50 song ids, separated by commas.
        required: true
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Song'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/{teamId}/invite-code:
    post:
      operationId: regenerateInviteCode
      description: Leaders only. The previous code stops working.
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/{teamId}/members/{userId}:
    patch:
      operationId: updateMember
      description: Leaders only. The last leader cannot be demoted.
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateMemberRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: removeMember
      description: Leaves the team, or as a leader removes someone else and replaces
        the invite code.
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/{teamId}/song-usage:
    get:
      operationId: getSongUsage
      description: Leaders only. The dates are in the team's time zone, and both are
        included.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/{teamId}/sync:
    get:
      operationId: syncTeam
      description: Answers 403 `not_a_member` when the caller is not on the team,
        or it no longer exists.
      parameters:
      - in: query
        name: since
        schema:
          oneOf:
          - type: string
            pattern: ^[0-9]{1,18}(-[0-9]{1,18})?$
          - type: string
            maxLength: 0
        description: The cursor of the previous response. Omit it for the first sync.
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /teams/join:
    post:
      operationId: joinTeam
      description: Joins as a member. A caller who is already on the team keeps their
        role.
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinTeamRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AccidentalPref:
      enum:
      - sharp
      - flat
      - auto
      type: string
    Assignment:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
      required:
      - role
      - userId
    AssignmentRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
      required:
      - role
      - userId
    AwayPeriod:
      type: object
      properties:
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          description: Included in the period.
        version:
          type: integer
      required:
      - endDate
      - id
      - startDate
      - teamId
      - userId
      - version
    AwayPeriodConflict:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Fit to show to the user.
        serverRecord:
          $ref: '#/components/schemas/AwayPeriod'
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
      - serverRecord
    CalendarFeed:
      type: object
      properties:
        url:
          type: string
          nullable: true
          description: Null when the user has no feed.
      required:
      - url
    ChartType:
      enum:
      - text
      - pdf
      type: string
    Collection:
      enum:
      - members
      - songs
      - services
      - notes
      - awayPeriods
      - notifications
      type: string
    CreateTeamRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
          description: An IANA name, such as Pacific/Auckland. A new team defaults
            to UTC.
          maxLength: 64
      required:
      - name
    Deletion:
      type: object
      properties:
        collection:
          $ref: '#/components/schemas/Collection'
        id:
          type: string
          format: uuid
      required:
      - collection
      - id
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 500
        platform:
          $ref: '#/components/schemas/Platform'
      required:
      - platform
      - token
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Fit to show to the user.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorCode:
      enum:
      - invalid_request
      - validation_failed
      - limit_reached
      - not_authenticated
      - invalid_code
      - not_a_member
      - leader_required
      - not_assigned
      - not_found
      - invalid_invite_code
      - method_not_allowed
      - version_conflict
      - last_leader
      - song_in_use
      - service_published
      - service_not_published
      - record_deleted
      - body_too_large
      - unsupported_media_type
      - idempotency_key_reused
      - pdf_too_large
      - pdf_pending
      - pdf_too_many_pages
      - pdf_password_protected
      - pdf_damaged
      - not_a_pdf
      - pdf_too_complex
      - pdf_no_chords
      - rate_limited
      - server_error
      - unavailable
      type: string
    ExtractPdfRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A PDF of at most 15 MB and 20 pages.
      required:
      - file
    ExtractedChart:
      type: object
      properties:
        text:
          type: string
          description: 'Bracket syntax, headed by `{title: ...}` and like directives.'
      required:
      - text
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    JoinTeamRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          description: Case and spaces are ignored.
          maxLength: 40
      required:
      - code
    Member:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        instruments:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        role:
          $ref: '#/components/schemas/TeamRole'
        joinedAt:
          type: string
          format: date-time
      required:
      - displayName
      - instruments
      - joinedAt
      - role
      - userId
    NoteConflict:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Fit to show to the user.
        serverRecord:
          $ref: '#/components/schemas/PersonalNote'
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
      - serverRecord
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        serviceId:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - id
      - serviceId
      - teamId
      - title
    PersonalNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        songId:
          type: string
          format: uuid
        sectionLabel:
          type: string
          description: Empty for a note on the whole chart.
        text:
          type: string
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - sectionLabel
      - songId
      - text
      - updatedAt
      - version
    Platform:
      enum:
      - ios
      - android
      type: string
    RevisionKind:
      enum:
      - saved
      - discarded
      type: string
    Role:
      enum:
      - lead
      - vocals
      - keys
      - acoustic
      - electric
      - bass
      - drums
      - other
      type: string
    Rsvp:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RsvpStatus'
      required:
      - status
      - userId
    RsvpStatus:
      enum:
      - accepted
      - declined
      type: string
    SaveAwayPeriodRequest:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        teamId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The version that the edit is based on; 0 for a new record.
      required:
      - endDate
      - startDate
      - teamId
      - version
    SaveNoteRequest:
      type: object
      properties:
        songId:
          type: string
          format: uuid
        sectionLabel:
          type: string
          maxLength: 200
        text:
          type: string
          minLength: 1
          maxLength: 500
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The version that the edit is based on; 0 for a new record.
      required:
      - sectionLabel
      - songId
      - text
      - version
    SaveRsvpRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/RsvpStatus'
      required:
      - status
    SaveServiceRequest:
      type: object
      description: An omitted optional field keeps its value.
      properties:
        teamId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The version that the edit is based on; 0 for a new record.
        title:
          type: string
          minLength: 1
          maxLength: 80
        startsAt:
          type: string
          format: date-time
        notes:
          type: string
          nullable: true
          maxLength: 2000
        bandAssignments:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentRequest'
          description: The device copies the band into the rows; the server stores
            both as sent.
        items:
          type: array
          items:
            $ref: '#/components/schemas/SaveSetlistItemRequest'
      required:
      - items
      - startsAt
      - teamId
      - title
      - version
    SaveSetlistItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        songId:
          type: string
          format: uuid
        key:
          type: string
          minLength: 1
          pattern: ^[A-G][#b]?m?$
        notes:
          type: string
          nullable: true
          maxLength: 500
        sectionOrder:
          type: array
          items:
            type: string
            maxLength: 200
          nullable: true
          maxItems: 100
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/AssignmentRequest'
      required:
      - assignments
      - id
      - key
      - songId
    SaveSongRequest:
      type: object
      description: An omitted optional field keeps its value.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        author:
          type: string
          nullable: true
          maxLength: 200
        originalKey:
          type: string
          minLength: 1
          pattern: ^[A-G][#b]?m?$
        bpm:
          type: integer
          maximum: 250
          minimum: 30
          nullable: true
        timeSig:
          type: string
          nullable: true
          maxLength: 5
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        youtubeUrl:
          type: string
          nullable: true
          maxLength: 500
        spotifyUrl:
          type: string
          nullable: true
          maxLength: 500
        copyright:
          type: string
          nullable: true
          maxLength: 300
        ccliNumber:
          type: string
          nullable: true
          maxLength: 12
        chartType:
          $ref: '#/components/schemas/ChartType'
        pdfFileKey:
          type: string
          format: uuid
          nullable: true
        chartText:
          type: string
          nullable: true
          maxLength: 20000
        teamId:
          type: string
          format: uuid
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The version that the edit is based on; 0 for a new record.
      required:
      - originalKey
      - teamId
      - title
      - version
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Service:
      type: object
      properties:
        title:
          type: string
        startsAt:
          type: string
          format: date-time
        notes:
          type: string
          nullable: true
        bandAssignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
        items:
          type: array
          items:
            $ref: '#/components/schemas/SetlistItem'
          description: In setlist order.
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ServiceStatus'
        rsvps:
          type: array
          items:
            $ref: '#/components/schemas/Rsvp'
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          nullable: true
          description: Null when the account was deleted.
      required:
      - bandAssignments
      - id
      - items
      - notes
      - rsvps
      - startsAt
      - status
      - teamId
      - title
      - updatedAt
      - updatedBy
      - version
    ServiceConflict:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Fit to show to the user.
        serverRecord:
          allOf:
          - $ref: '#/components/schemas/Service'
          description: Set for `version_conflict`.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ServiceStatus:
      enum:
      - draft
      - published
      - cancelled
      type: string
    ServiceVersionRequest:
      type: object
      properties:
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The version that the edit is based on; 0 for a new record.
      required:
      - version
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SetlistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        songId:
          type: string
          format: uuid
        key:
          type: string
        notes:
          type: string
          nullable: true
        sectionOrder:
          type: array
          items:
            type: string
          nullable: true
          description: Section labels in playing order; null for the chart's own order.
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/Assignment'
      required:
      - assignments
      - id
      - key
      - notes
      - sectionOrder
      - songId
    Song:
      type: object
      properties:
        title:
          type: string
        author:
          type: string
          nullable: true
        originalKey:
          type: string
        bpm:
          type: integer
          nullable: true
        timeSig:
          type: string
          nullable: true
        tags:
          type: array
          items:
            type: string
        youtubeUrl:
          type: string
          nullable: true
        spotifyUrl:
          type: string
          nullable: true
        chartType:
          $ref: '#/components/schemas/ChartType'
        pdfFileKey:
          type: string
          format: uuid
          nullable: true
        copyright:
          type: string
          nullable: true
        ccliNumber:
          type: string
          nullable: true
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          nullable: true
          description: Null when the account was deleted.
        chartText:
          type: string
          nullable: true
      required:
      - author
      - bpm
      - ccliNumber
      - chartText
      - chartType
      - copyright
      - id
      - originalKey
      - pdfFileKey
      - spotifyUrl
      - tags
      - teamId
      - timeSig
      - title
      - updatedAt
      - updatedBy
      - version
      - youtubeUrl
    SongConflict:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Fit to show to the user.
        serverRecord:
          allOf:
          - $ref: '#/components/schemas/Song'
          description: Set for `version_conflict`.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    SongContentRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        author:
          type: string
          nullable: true
          maxLength: 200
        originalKey:
          type: string
          minLength: 1
          pattern: ^[A-G][#b]?m?$
        bpm:
          type: integer
          maximum: 250
          minimum: 30
          nullable: true
        timeSig:
          type: string
          nullable: true
          maxLength: 5
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        youtubeUrl:
          type: string
          nullable: true
          maxLength: 500
        spotifyUrl:
          type: string
          nullable: true
          maxLength: 500
        copyright:
          type: string
          nullable: true
          maxLength: 300
        ccliNumber:
          type: string
          nullable: true
          maxLength: 12
        chartType:
          $ref: '#/components/schemas/ChartType'
        pdfFileKey:
          type: string
          format: uuid
          nullable: true
        chartText:
          type: string
          nullable: true
          maxLength: 20000
      required:
      - originalKey
      - title
    SongRevision:
      type: object
      properties:
        title:
          type: string
        author:
          type: string
          nullable: true
        originalKey:
          type: string
        bpm:
          type: integer
          nullable: true
        timeSig:
          type: string
          nullable: true
        tags:
          type: array
          items:
            type: string
        youtubeUrl:
          type: string
          nullable: true
        spotifyUrl:
          type: string
          nullable: true
        chartType:
          $ref: '#/components/schemas/ChartType'
        pdfFileKey:
          type: string
          format: uuid
          nullable: true
        copyright:
          type: string
          nullable: true
        ccliNumber:
          type: string
          nullable: true
        id:
          type: integer
        songId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/RevisionKind'
        version:
          type: integer
          nullable: true
          description: Null for a discarded edit.
        chartText:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        createdBy:
          type: string
          format: uuid
          nullable: true
          description: Null when the account was deleted.
      required:
      - author
      - bpm
      - ccliNumber
      - chartText
      - chartType
      - copyright
      - createdAt
      - createdBy
      - id
      - kind
      - originalKey
      - pdfFileKey
      - songId
      - spotifyUrl
      - tags
      - timeSig
      - title
      - version
      - youtubeUrl
    SongRevisionPage:
      type: object
      properties:
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/SongRevision'
          description: Newest first.
        hasMore:
          type: boolean
      required:
      - hasMore
      - revisions
    SongSummary:
      type: object
      properties:
        title:
          type: string
        author:
          type: string
          nullable: true
        originalKey:
          type: string
        bpm:
          type: integer
          nullable: true
        timeSig:
          type: string
          nullable: true
        tags:
          type: array
          items:
            type: string
        youtubeUrl:
          type: string
          nullable: true
        spotifyUrl:
          type: string
          nullable: true
        chartType:
          $ref: '#/components/schemas/ChartType'
        pdfFileKey:
          type: string
          format: uuid
          nullable: true
        copyright:
          type: string
          nullable: true
        ccliNumber:
          type: string
          nullable: true
        id:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        updatedBy:
          type: string
          format: uuid
          nullable: true
          description: Null when the account was deleted.
      required:
      - author
      - bpm
      - ccliNumber
      - chartType
      - copyright
      - id
      - originalKey
      - pdfFileKey
      - spotifyUrl
      - tags
      - teamId
      - timeSig
      - title
      - updatedAt
      - updatedBy
      - version
      - youtubeUrl
    SyncPage:
      type: object
      description: The records that changed after `since`. Only `team` is present
        on every page.
      properties:
        cursor:
          type: string
          description: Opaque. Send it as `since` in the next request.
        hasMore:
          type: boolean
        team:
          $ref: '#/components/schemas/Team'
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        songs:
          type: array
          items:
            $ref: '#/components/schemas/SongSummary'
        services:
          type: array
          items:
            $ref: '#/components/schemas/Service'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/PersonalNote'
          description: The caller's.
        awayPeriods:
          type: array
          items:
            $ref: '#/components/schemas/AwayPeriod'
          description: The whole team's for a leader, and otherwise the caller's.
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
          description: The caller's, from the last 7 days. A first sync has none.
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
      required:
      - awayPeriods
      - cursor
      - deletions
      - hasMore
      - members
      - notes
      - notifications
      - services
      - songs
      - team
    Team:
      type: object
      description: A team as the caller sees it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timeZone:
          type: string
        role:
          $ref: '#/components/schemas/TeamRole'
        inviteCode:
          type: string
          nullable: true
          description: Null unless the caller leads.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - inviteCode
      - name
      - role
      - timeZone
    TeamRole:
      enum:
      - leader
      - member
      type: string
    UpdateMemberRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/TeamRole'
      required:
      - role
    UpdateProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        instruments:
          type: array
          items:
            $ref: '#/components/schemas/Role'
          maxItems: 8
        accidentalPref:
          $ref: '#/components/schemas/AccidentalPref'
        emailNotifications:
          type: boolean
    UpdateTeamRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 60
        timeZone:
          type: string
          minLength: 1
          description: An IANA name, such as Pacific/Auckland. A new team defaults
            to UTC.
          maxLength: 64
    UploadPdfRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A PDF of at most 15 MB and 20 pages.
        fileKey:
          type: string
          format: uuid
          description: The `pdfFileKey` that the device chose for this file.
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user chooses one.
        instruments:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        accidentalPref:
          $ref: '#/components/schemas/AccidentalPref'
        emailNotifications:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - accidentalPref
      - createdAt
      - displayName
      - email
      - emailNotifications
      - id
      - instruments
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
      - email
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
