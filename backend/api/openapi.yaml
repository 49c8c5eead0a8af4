openapi: 3.0.3
info:
  title: Snagline API
  version: 1.0.0
  description: |
    - Times are RFC 3339 in UTC.
    - Text is trimmed, and then measured in code points. A NUL character is 400.
    - A JSON body is at most 64 KiB.
    - A page has 25 items and an opaque `nextCursor`, which is absent on the last page.
    - An update keeps every field that it omits.
    - A create with a `clientId` returns 201, and the record's `id` equals it. A replay by the same
      user returns 200 and changes nothing. The same `clientId` from another user, or on another
      ticket, is 409 `client_id_conflict`.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Check that the process is running
      security: []
      responses:
        '204':
          description: The process is running.
        default: { $ref: '#/components/responses/Failure' }
    head:
      operationId: headHealth
      tags: [health]
      summary: Check reachability without a body
      security: []
      responses:
        '204':
          description: The process is running.
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Check that the database is reachable
      security: []
      responses:
        '204':
          description: The replica can serve requests.
        default: { $ref: '#/components/responses/Failure' }
  /auth/signup:
    post:
      operationId: signUp
      tags: [accounts]
      summary: Create an account
      description: >-
        Takes exactly one of `organisationName`, which creates an organisation with the caller as
        its supervisor, and `inviteCode`, which joins one as a reporter. A wrong invite code is
        400, and a registered address is 409 `email_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signin:
    post:
      operationId: signIn
      tags: [accounts]
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signout:
    post:
      operationId: signOut
      tags: [accounts]
      summary: End the session and delete its push token
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Failure' }
  /auth/password-reset:
    post:
      operationId: resetPassword
      tags: [accounts]
      summary: Set a password with a one-time reset code
      description: >-
        Ends every session of the account. A wrong or expired code is 401.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '204':
          description: The password is set.
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [accounts]
      summary: Read the caller's account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      tags: [accounts]
      summary: Change the display name or notification preferences
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      tags: [accounts]
      summary: Change the password
      description: >-
        Ends the caller's other sessions. A wrong `currentPassword` is 400.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeInput' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Register the session's push token
      description: >-
        A token has one owner, so registering it takes it from any other session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204':
          description: The token is registered.
        default: { $ref: '#/components/responses/Failure' }
  /deletion-requests:
    post:
      operationId: createDeletionRequest
      tags: [accounts]
      summary: Request deletion of the caller's personal data
      description: >-
        The last supervisor of an organisation with other members gets 409 `last_supervisor`.
      responses:
        '200':
          description: The request that was already pending.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        '201':
          description: The new request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /deletion-requests/{id}:
    delete:
      operationId: cancelDeletionRequest
      tags: [accounts]
      summary: Cancel a pending deletion request
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The request is cancelled.
        default: { $ref: '#/components/responses/Failure' }
  /organisation:
    get:
      operationId: getOrganisation
      tags: [team]
      summary: Read the caller's organisation
      responses:
        '200':
          description: The organisation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateOrganisation
      tags: [team]
      summary: Change the name, resolution targets or emergency number (supervisor)
      description: >-
        A changed target moves `dueAt` of the open and in-progress tickets of that priority.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationUpdate' }
      responses:
        '200':
          description: The updated organisation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Failure' }
  /organisation/invite-code:
    post:
      operationId: replaceInviteCode
      tags: [team]
      summary: Replace the invite code (supervisor)
      responses:
        '200':
          description: The organisation with its new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Failure' }
  /members:
    get:
      operationId: listMembers
      tags: [team]
      summary: List members by display name (supervisor)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Assignable'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}:
    patch:
      operationId: updateMember
      tags: [team]
      summary: Change a member's role (supervisor)
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: The updated member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMember
      tags: [team]
      summary: Remove a member (supervisor)
      description: >-
        Ends the member's sessions, reassigns their open and in-progress tickets to a supervisor,
        and replaces the invite code.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The member is removed.
        default: { $ref: '#/components/responses/Failure' }
  /members/{id}/reset-code:
    post:
      operationId: createResetCode
      tags: [team]
      summary: Issue a password reset code for another member (supervisor)
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '201':
          description: The code, valid for 1 hour or 5 wrong attempts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResetCode' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets:
    get:
      operationId: listTickets
      tags: [tickets]
      summary: List tickets, last updated first
      description: >-
        Filters combine with AND. `q` is split at white space, and every term must occur in the
        number, title, description or location, ignoring case and accents.
      parameters:
        - $ref: '#/components/parameters/Scope'
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/PriorityFilter'
        - $ref: '#/components/parameters/CategoryFilter'
        - $ref: '#/components/parameters/AssigneeFilter'
        - $ref: '#/components/parameters/UnassignedFilter'
        - $ref: '#/components/parameters/OverdueFilter'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of tickets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTicket
      tags: [tickets]
      summary: Create a ticket
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketInput' }
      responses:
        '200':
          description: The ticket that this `clientId` already created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        '201':
          description: The new ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}:
    get:
      operationId: getTicket
      tags: [tickets]
      summary: Read a ticket with its events and attachments
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IfNoneMatch'
      responses:
        '200':
          description: The ticket.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        '304':
          description: The ticket is unchanged.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
        default: { $ref: '#/components/responses/Failure' }
  /tickets/{id}/events:
    post:
      operationId: addTicketEvent
      tags: [tickets]
      summary: Comment on or change a ticket
      description: >-
        Checks run in this order: shape (400), visibility (404), replay, `fromValue` (409
        `ticket_changed`), transition (400), role (403), required comment or assignee (400).
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketEventInput' }
      responses:
        '200':
          description: The current ticket. This `clientId` was already applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        '201':
          description: The changed ticket.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ticket' }
        '204':
          description: Accepted from a former assignee, who can no longer read the ticket.
        default: { $ref: '#/components/responses/Failure' }
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [attachments]
      summary: Upload a photo or video
      description: >-
        Accepts JPEG up to 16 megapixels, and MP4 or MOV up to 60 seconds, detected from the
        content. A file has at most 50,000,000 bytes, and a ticket at most 5 attachments.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AttachmentUpload' }
      responses:
        '200':
          description: The attachment that this `clientId` already created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        '201':
          description: The new attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Failure' }
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      tags: [attachments]
      summary: Download a photo or video
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The whole file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The bytes that the `Range` header names.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /attachments/{id}/thumb:
    get:
      operationId: downloadThumbnail
      tags: [attachments]
      summary: Download a thumbnail
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The thumbnail.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the caller's notifications, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark some or all notifications as read
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204':
          description: The notifications are marked.
        default: { $ref: '#/components/responses/Failure' }
  /ai/draft:
    post:
      operationId: createDraft
      tags: [assistant]
      summary: Propose a ticket from a description
      description: >-
        Limited to 30 messages per user per UTC day. The text is neither stored nor logged.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftInput' }
      responses:
        '200':
          description: A draft or a plain-text reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DraftReply' }
        default: { $ref: '#/components/responses/Failure' }
  /statistics:
    get:
      operationId: getStatistics
      tags: [overview]
      summary: Read the organisation's statistics (supervisor)
      parameters:
        - $ref: '#/components/parameters/DayCount'
        - $ref: '#/components/parameters/TimeZone'
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statistics' }
        default: { $ref: '#/components/responses/Failure' }
  /exports/tickets.csv:
    get:
      operationId: exportTickets
      tags: [overview]
      summary: Stream the filtered list as CSV (supervisor)
      description: >-
        Takes the filters of `GET /tickets`, with `scope` defaulting to `all`.
      parameters:
        - $ref: '#/components/parameters/Scope'
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/PriorityFilter'
        - $ref: '#/components/parameters/CategoryFilter'
        - $ref: '#/components/parameters/AssigneeFilter'
        - $ref: '#/components/parameters/UnassignedFilter'
        - $ref: '#/components/parameters/OverdueFilter'
        - $ref: '#/components/parameters/TimeZone'
      responses:
        '200':
          description: UTF-8 CSV with a byte order mark and a header row.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /locations:
    get:
      operationId: listLocations
      tags: [locations]
      summary: List all of the organisation's locations by name
      description: >-
        Not paged, because the phone keeps the whole list for offline suggestions.
      responses:
        '200':
          description: The locations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: addLocations
      tags: [locations]
      summary: Add locations from pasted text (supervisor)
      description: >-
        An organisation has at most 2,000 locations. An invalid line adds nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationsInput' }
      responses:
        '200':
          description: The counts of added and repeated lines.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationImport' }
        default: { $ref: '#/components/responses/Failure' }
  /locations/delete:
    post:
      operationId: deleteLocations
      tags: [locations]
      summary: Delete locations (supervisor)
      description: >-
        Unknown IDs are ignored. Tickets keep their location text, and printed labels keep working.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationDeletionInput' }
      responses:
        '204':
          description: The locations are deleted.
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  headers:
    ETag:
      description: Changes with anything in the response, display names included.
      required: true
      schema: { type: string }
  responses:
    Failure:
      description: |
        - 400: malformed or invalid input
        - 401: a missing or invalid token, wrong credentials, or a wrong or expired reset code
        - 403: the caller's role does not allow it
        - 404: absent, or not visible to the caller
        - 408: a stalled upload
        - 409: `ticket_changed`, `client_id_conflict`, `email_taken`, `attachment_limit` or
          `last_supervisor`
        - 413: too many bytes, pixels or seconds
        - 415: unsupported or undecodable media
        - 429: a rate limit or quota, with `Retry-After`
        - 503: the database or the media store is unavailable
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    Query:
      name: q
      in: query
      schema: { type: string, maxLength: 200 }
    Assignable:
      name: assignable
      in: query
      description: Keeps technicians and supervisors.
      schema: { type: boolean }
    Scope:
      name: scope
      in: query
      description: The list's default is `reported`. Only supervisors may use `all`.
      schema: { $ref: '#/components/schemas/TicketScope' }
    StatusFilter:
      name: status
      in: query
      schema: { $ref: '#/components/schemas/TicketStatus' }
    PriorityFilter:
      name: priority
      in: query
      schema: { $ref: '#/components/schemas/Priority' }
    CategoryFilter:
      name: category
      in: query
      schema: { $ref: '#/components/schemas/Category' }
    AssigneeFilter:
      name: assigneeId
      in: query
      schema: { type: string, format: uuid }
    UnassignedFilter:
      name: unassigned
      in: query
      description: Keeps open tickets without an assignee.
      schema: { type: boolean }
    OverdueFilter:
      name: overdue
      in: query
      description: Keeps open and in-progress tickets whose `dueAt` has passed.
      schema: { type: boolean }
    IfNoneMatch:
      name: If-None-Match
      in: header
      schema: { type: string }
    DayCount:
      name: dayCount
      in: query
      description: 7 (the default), 30 or 90.
      schema: { type: integer }
    TimeZone:
      name: timeZone
      in: query
      description: An IANA time zone name. The default is `UTC`.
      schema: { type: string }
  schemas:
    Role:
      type: string
      enum: [reporter, technician, supervisor]
    Category:
      type: string
      enum: [electrical, plumbing, hvac, cleaning, security, structural, it, other]
    Priority:
      type: string
      enum: [low, medium, high, urgent]
    TicketStatus:
      type: string
      enum: [open, in_progress, resolved, closed]
    TicketSource:
      type: string
      enum: [form, ai_chat]
    TicketScope:
      type: string
      enum: [reported, assigned, all]
    TicketEventType:
      type: string
      enum: [created, status_changed, assigned, priority_changed, comment, edited]
    AttachmentKind:
      type: string
      enum: [photo, video]
    NotificationKind:
      description: A `reminder` has no actor, and means that an urgent ticket is still unassigned.
      type: string
      enum: [created, status, assignment, comment, priority, reminder]
    PushPlatform:
      type: string
      enum: [android, ios]
    DeletionState:
      type: string
      enum: [pending, done]
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          description: A stable identifier, such as `ticket_changed`.
          type: string
        message: { type: string }
        fields: { $ref: '#/components/schemas/FieldErrors' }
    FieldErrors:
      description: Maps each invalid field's name to its message.
      type: object
      additionalProperties: { type: string }
    SignUpInput:
      type: object
      required: [email, password, displayName]
      properties:
        email: { type: string, maxLength: 254 }
        password:
          description: Not trimmed. At most 72 bytes.
          type: string
          minLength: 8
        displayName: { type: string, minLength: 1, maxLength: 80 }
        organisationName: { type: string, maxLength: 120 }
        inviteCode:
          description: Case, spaces and hyphens are ignored.
          type: string
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    PasswordResetInput:
      type: object
      required: [email, resetCode, newPassword]
      properties:
        email: { type: string }
        resetCode:
          description: Case, spaces and hyphens are ignored.
          type: string
        newPassword:
          description: Not trimmed. At most 72 bytes.
          type: string
          minLength: 8
    PasswordChangeInput:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword:
          description: Not trimmed. At most 72 bytes.
          type: string
          minLength: 8
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, orgId, email, displayName, role, notifyPrefs]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        notifyPrefs: { $ref: '#/components/schemas/NotifyPrefs' }
        deletionRequest: { $ref: '#/components/schemas/DeletionRequest' }
    NotifyPrefs:
      description: Whether each priority is pushed. Urgent is always pushed.
      type: object
      required: [low, medium, high]
      properties:
        low: { type: boolean }
        medium: { type: boolean }
        high: { type: boolean }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        notifyPrefs: { $ref: '#/components/schemas/NotifyPrefsUpdate' }
    NotifyPrefsUpdate:
      type: object
      properties:
        low: { type: boolean }
        medium: { type: boolean }
        high: { type: boolean }
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string }
        platform: { $ref: '#/components/schemas/PushPlatform' }
    DeletionRequest:
      type: object
      required: [id, state, requestedAt, scheduledAt]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/DeletionState' }
        requestedAt: { type: string, format: date-time }
        scheduledAt:
          description: When the deletion runs. It can be cancelled until then.
          type: string
          format: date-time
    Organisation:
      type: object
      required: [id, name, resolutionMinutes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        inviteCode:
          description: Present for supervisors only.
          type: string
        resolutionMinutes: { $ref: '#/components/schemas/ResolutionMinutes' }
        emergencyNumber: { type: string }
    ResolutionMinutes:
      description: The resolution target of each priority, counted from a ticket's creation.
      type: object
      required: [low, medium, high, urgent]
      properties:
        low: { type: integer }
        medium: { type: integer }
        high: { type: integer }
        urgent: { type: integer }
    OrganisationUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 120 }
        resolutionMinutes: { $ref: '#/components/schemas/ResolutionMinutesUpdate' }
        emergencyNumber:
          description: A phone number with any usual separators. An empty string removes it.
          type: string
          maxLength: 30
    ResolutionMinutesUpdate:
      type: object
      properties:
        low: { type: integer, minimum: 15, maximum: 525600 }
        medium: { type: integer, minimum: 15, maximum: 525600 }
        high: { type: integer, minimum: 15, maximum: 525600 }
        urgent: { type: integer, minimum: 15, maximum: 525600 }
    Member:
      type: object
      required: [id, email, displayName, role, activeTicketCount]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        activeTicketCount:
          description: Open and in-progress tickets assigned to the member.
          type: integer
    MemberPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string }
        totalCount:
          description: Members that match the filters, over all pages.
          type: integer
    MemberUpdate:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    ResetCode:
      type: object
      required: [resetCode, expiresAt]
      properties:
        resetCode: { type: string, minLength: 8, maxLength: 8 }
        expiresAt: { type: string, format: date-time }
    Person:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
    TicketSummary:
      type: object
      required:
        [id, number, title, status, priority, category, location, updatedAt, dueAt, isReporter]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        title: { type: string }
        status: { $ref: '#/components/schemas/TicketStatus' }
        priority: { $ref: '#/components/schemas/Priority' }
        category: { $ref: '#/components/schemas/Category' }
        location: { type: string }
        updatedAt: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }
        assignee: { $ref: '#/components/schemas/Person' }
        isReporter:
          description: Whether the caller reported the ticket.
          type: boolean
    TicketPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketSummary' } }
        nextCursor: { type: string }
    Ticket:
      type: object
      required:
        [
          id,
          clientId,
          orgId,
          number,
          title,
          description,
          category,
          location,
          priority,
          status,
          source,
          reporterId,
          reporter,
          createdAt,
          updatedAt,
          dueAt,
          events,
          attachments,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        number: { type: integer }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        location: { type: string }
        priority: { $ref: '#/components/schemas/Priority' }
        status: { $ref: '#/components/schemas/TicketStatus' }
        source: { $ref: '#/components/schemas/TicketSource' }
        reporterId: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/Person' }
        assigneeId: { type: string, format: uuid }
        assignee: { $ref: '#/components/schemas/Person' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        events:
          description: In order of receipt, oldest first.
          type: array
          items: { $ref: '#/components/schemas/TicketEvent' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
    TicketInput:
      description: The default `priority` is `medium`, and the default `source` is `form`.
      type: object
      required: [clientId, title, category, location]
      properties:
        clientId: { type: string, format: uuid }
        title: { type: string, minLength: 3, maxLength: 80 }
        description: { type: string, maxLength: 2000 }
        category: { $ref: '#/components/schemas/Category' }
        location: { type: string, minLength: 1, maxLength: 120 }
        priority: { $ref: '#/components/schemas/Priority' }
        source: { $ref: '#/components/schemas/TicketSource' }
        occurredAt: { type: string, format: date-time }
    TicketEvent:
      type: object
      required: [id, ticketId, type, actorId, actor, occurredAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TicketEventType' }
        actorId: { type: string, format: uuid }
        actor: { $ref: '#/components/schemas/Person' }
        assignee: { $ref: '#/components/schemas/Person' }
        fromValue: { type: string }
        toValue: { type: string }
        text: { type: string }
        occurredAt:
          description: The phone's time, or `createdAt` if that was later or over a year earlier.
          type: string
          format: date-time
        createdAt:
          description: The time of receipt.
          type: string
          format: date-time
    TicketEventInput:
      description: |
        Each `type` takes its own fields:

        - `comment`: `text`
        - `status_changed`: `fromValue` (the status that the user saw), `toValue`, and `text`
          to reopen a ticket or close an open one
        - `assigned`: `toValue` (a user ID)
        - `priority_changed`: `toValue`
        - `edited`: `title`, `description`
      type: object
      required: [clientId, type]
      properties:
        clientId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TicketEventType' }
        occurredAt: { type: string, format: date-time }
        text: { type: string, maxLength: 2000 }
        fromValue: { type: string }
        toValue: { type: string }
        title: { type: string, minLength: 3, maxLength: 80 }
        description: { type: string, maxLength: 2000 }
    Attachment:
      type: object
      required: [id, ticketId, kind, storageKey, sizeBytes, hasThumbnail, createdAt]
      properties:
        id: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        storageKey: { type: string }
        sizeBytes: { type: integer, format: int64 }
        durationSec: { type: integer }
        hasThumbnail:
          description: False for a video that was uploaded without one.
          type: boolean
        createdAt: { type: string, format: date-time }
    AttachmentUpload:
      type: object
      required: [ticketId, clientId, file]
      properties:
        ticketId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        thumbnail:
          description: A video's thumbnail frame, as a base64 JPEG.
          type: string
          format: byte
        file:
          description: The last part of the body.
          type: string
          format: binary
    Notification:
      type: object
      required: [id, ticketId, ticketNumber, ticketTitle, kind, priority, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        ticketId: { type: string, format: uuid }
        ticketNumber: { type: integer }
        ticketTitle: { type: string }
        actor: { $ref: '#/components/schemas/Person' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        fromValue:
          description: The previous status or priority.
          type: string
        toValue:
          description: The new status, priority or assignee ID.
          type: string
        priority: { $ref: '#/components/schemas/Priority' }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
        unreadCount: { type: integer }
    NotificationSelection:
      type: object
      properties:
        notificationIds:
          description: Absent means all.
          type: array
          items: { type: string, format: uuid }
    DraftInput:
      type: object
      required: [text]
      properties:
        text:
          description: The user's messages so far, one per line.
          type: string
          minLength: 1
          maxLength: 2000
        categories:
          description: The categories to choose from. Absent or empty means all.
          type: array
          items: { $ref: '#/components/schemas/Category' }
    DraftReply:
      description: Has either `title`, `category`, `priority` and `location`, or `text`.
      type: object
      required: [remainingMessageCount]
      properties:
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        priority: { $ref: '#/components/schemas/Priority' }
        location:
          description: Empty when the text names no location.
          type: string
        followUp: { type: string }
        text: { type: string }
        remainingMessageCount: { type: integer }
    Statistics:
      description: The four counts are current, and ignore `dayCount`.
      type: object
      required:
        [
          unassignedCount,
          overdueCount,
          inProgressCount,
          resolvedCount,
          days,
          workloads,
          topCategories,
          topLocations,
        ]
      properties:
        unassignedCount:
          description: Open tickets without an assignee.
          type: integer
        overdueCount: { type: integer }
        inProgressCount: { type: integer }
        resolvedCount: { type: integer }
        days:
          description: One entry per day, oldest first, ending today.
          type: array
          items: { $ref: '#/components/schemas/DayStatistics' }
        medianResolutionSeconds:
          description: Over tickets resolved in the period. Absent when there are none.
          type: integer
          format: int64
        workloads: { type: array, items: { $ref: '#/components/schemas/Workload' } }
        topCategories: { type: array, items: { $ref: '#/components/schemas/CategoryCount' } }
        topLocations: { type: array, items: { $ref: '#/components/schemas/LocationCount' } }
    DayStatistics:
      type: object
      required: [date, reportedCount, resolvedCount]
      properties:
        date: { type: string, format: date }
        reportedCount: { type: integer }
        resolvedCount: { type: integer }
    Workload:
      type: object
      required: [assignee, activeCount, resolvedCount]
      properties:
        assignee: { $ref: '#/components/schemas/Person' }
        activeCount:
          description: Open and in-progress tickets now.
          type: integer
        resolvedCount:
          description: Tickets resolved in the period.
          type: integer
    CategoryCount:
      type: object
      required: [category, ticketCount]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        ticketCount: { type: integer }
    LocationCount:
      type: object
      required: [location, ticketCount]
      properties:
        location: { type: string }
        ticketCount: { type: integer }
    Location:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    LocationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Location' } }
    LocationsInput:
      type: object
      required: [text]
      properties:
        text:
          description: One location per line. Cells between tabs, commas or semicolons form one name.
          type: string
    LocationDeletionInput:
      type: object
      required: [locationIds]
      properties:
        locationIds: { type: array, minItems: 1, items: { type: string, format: uuid } }
    LocationImport:
      type: object
      required: [addedCount, duplicateCount]
      properties:
        addedCount: { type: integer }
        duplicateCount:
          description: Lines that repeat a line or a stored location, ignoring case and spacing.
          type: integer
