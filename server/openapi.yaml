openapi: 3.1.0
info:
  title: Formfern API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ai/draft:
    post:
      operationId: draftForm
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/authorize:
    get:
      operationId: requestConsent
      parameters:
      - in: query
        name: code_challenge
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{43}$
          minLength: 1
        required: true
      - in: query
        name: code_challenge_method
        schema:
          enum:
          - S256
          type: string
          minLength: 1
        required: true
      - in: query
        name: redirect_uri
        schema:
          type: string
          maxLength: 200
          minLength: 1
        required: true
      - in: query
        name: state
        schema:
          type: string
          maxLength: 64
          minLength: 1
        required: true
      tags:
      - auth
      security:
      - {}
      responses:
        '302':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/callback:
    post:
      operationId: redeemCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeExchange'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/google/callback:
    get:
      operationId: completeConsent
      parameters:
      - in: query
        name: code
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      - in: query
        name: state
        schema:
          type: string
          maxLength: 64
          minLength: 1
        required: true
      tags:
      - auth
      security:
      - {}
      responses:
        '302':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionRefresh'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/start:
    post:
      operationId: startSignIn
      description: Start a sign-in. With a session, it adds the scope that lists all
        forms in Drive.
      tags:
      - auth
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInStart'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drive/forms:
    get:
      operationId: listDriveForms
      parameters:
      - in: query
        name: pageToken
        schema:
          type: string
          default: ''
          maxLength: 4000
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - drive
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriveFormPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /entitlement:
    get:
      operationId: getEntitlement
      tags:
      - entitlement
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /entitlement/verify:
    post:
      operationId: verifyPurchase
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Purchase'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms:
    post:
      operationId: createForm
      description: Create and publish a form. Any number of requests with one key
        leave one form.
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormCreation'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}:
    get:
      operationId: getForm
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/batchUpdate:
    post:
      operationId: batchUpdateForm
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchUpdate'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/checkIns:
    post:
      operationId: syncCheckIns
      description: Needs no Pro, so that check-ins recorded before it expired still
        reach the other phones.
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInSync'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckInBatch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/overview:
    get:
      operationId: getFormOverview
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FormOverview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/publishState:
    put:
      operationId: setPublishState
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublishStateChange'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublishState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/responderRules:
    get:
      operationId: getResponderRules
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponderRules'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/responses:
    get:
      operationId: listResponses
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 8000
        description: From the previous reply. A missing or invalid cursor starts a
          full load.
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResponseBatch'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forms/{formId}/submissions:
    post:
      operationId: createSubmission
      parameters:
      - in: path
        name: formId
        schema:
          type: string
        required: true
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Submission'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubmissionReceipt'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubmissionPending'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubmissionRejection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /images:
    post:
      operationId: uploadImage
      tags:
      - images
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUpload'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedImage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports:
    post:
      operationId: importForm
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormImport'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /watches:
    get:
      operationId: listWatches
      description: List the forms whose notifications are on for this device.
      tags:
      - watches
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WatchRegistration'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: registerWatch
      description: Turn a form's notifications on for this device, or renew them for
        seven days.
      tags:
      - watches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WatchRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchRegistration'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /watches/{registrationId}:
    delete:
      operationId: deleteWatch
      parameters:
      - in: path
        name: registrationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - watches
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        providerUserId:
          type: string
        email:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - email
      - providerUserId
    AfterSectionJump:
      type: object
      properties:
        sectionId:
          type:
          - string
          - 'null'
          description: The itemId of the section that is left. Null on the first page.
        jump:
          $ref: '#/components/schemas/Jump'
      required:
      - jump
      - sectionId
    BatchUpdate:
      type: object
      properties:
        revisionId:
          type: string
          maxLength: 200
        edits:
          type: array
          items:
            $ref: '#/components/schemas/Edit'
          maxItems: 100
          minItems: 1
      required:
      - edits
      - revisionId
    CheckIn:
      type: object
      properties:
        checkInId:
          type: string
          format: uuid
          description: For a walk-in, the localId of its submission.
        guestId:
          type: string
          description: A responseId, or the first localId of a walk-in.
          maxLength: 200
        checkedInAtMs:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        isUndone:
          type: boolean
          description: Once true, it stays true.
        isWalkIn:
          type: boolean
        responseId:
          type: string
          description: The response that Google made of a walk-in. Empty until it
            is found.
      required:
      - checkInId
      - checkedInAtMs
      - guestId
      - isUndone
      - isWalkIn
      - responseId
    CheckInBatch:
      type: object
      properties:
        checkIns:
          type: array
          items:
            $ref: '#/components/schemas/CheckIn'
        cursor:
          type: integer
        hasMore:
          type: boolean
        hasLinkingFailed:
          type: boolean
          description: Google could not be read, so a delivered walk-in may lack its
            responseId.
      required:
      - checkIns
      - cursor
      - hasLinkingFailed
      - hasMore
    CheckInChange:
      type: object
      properties:
        checkInId:
          type: string
          format: uuid
          description: For a walk-in, the localId of its submission.
        guestId:
          type: string
          description: A responseId, or the first localId of a walk-in.
          maxLength: 200
        checkedInAtMs:
          type: integer
          maximum: 8640000000000000
          minimum: 0
          format: int64
        isUndone:
          type: boolean
          description: Once true, it stays true.
        isWalkIn:
          type: boolean
      required:
      - checkInId
      - checkedInAtMs
      - guestId
      - isUndone
      - isWalkIn
    CheckInSync:
      type: object
      properties:
        checkIns:
          type: array
          items:
            $ref: '#/components/schemas/CheckInChange'
          maxItems: 250
        cursor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: From the previous reply, or 0.
      required:
      - checkIns
      - cursor
    ChoiceQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - radio
          - checkbox
          - dropdown
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/Option'
          maxItems: 5000
        shuffle:
          type: boolean
        correctAnswers:
          type: array
          items:
            type: string
            maxLength: 100000
          maxItems: 5000
        feedbackRight:
          type: string
          maxLength: 100000
        feedbackWrong:
          type: string
          maxLength: 100000
      required:
      - correctAnswers
      - feedbackGeneral
      - feedbackRight
      - feedbackWrong
      - options
      - points
      - questionId
      - shuffle
      - type
    CodeExchange:
      type: object
      properties:
        code:
          type: string
          maxLength: 64
        codeVerifier:
          type: string
          maxLength: 128
          minLength: 43
      required:
      - code
      - codeVerifier
    CreateItemEdit:
      type: object
      description: Google assigns new ids, so those of `item` are ignored.
      properties:
        type:
          enum:
          - createItem
          type: string
        index:
          type: integer
          maximum: 5000
          minimum: 0
        item:
          $ref: '#/components/schemas/Item'
      required:
      - index
      - item
      - type
    DateQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - date
          type: string
        includeYear:
          type: boolean
        includeTime:
          type: boolean
      required:
      - feedbackGeneral
      - includeTime
      - includeYear
      - points
      - questionId
      - type
    DeleteItemEdit:
      type: object
      properties:
        type:
          enum:
          - deleteItem
          type: string
        index:
          type: integer
          maximum: 5000
          minimum: 0
      required:
      - index
      - type
    Draft:
      type: object
      properties:
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        isQuiz:
          type: boolean
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
      required:
      - description
      - isQuiz
      - items
      - title
    DraftRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 1000
          minLength: 10
      required:
      - text
    DriveForm:
      type: object
      properties:
        formId:
          type: string
        title:
          type: string
          maxLength: 100000
        modifiedAt:
          type: string
          format: date-time
      required:
      - formId
      - modifiedAt
      - title
    DriveFormPage:
      type: object
      properties:
        forms:
          type: array
          items:
            $ref: '#/components/schemas/DriveForm'
        nextPageToken:
          type:
          - string
          - 'null'
        canListAllForms:
          type: boolean
          description: False when the list holds only the forms that this app created.
      required:
      - canListAllForms
      - forms
      - nextPageToken
    Edit:
      oneOf:
      - $ref: '#/components/schemas/UpdateInfoEdit'
      - $ref: '#/components/schemas/UpdateSettingsEdit'
      - $ref: '#/components/schemas/CreateItemEdit'
      - $ref: '#/components/schemas/UpdateItemEdit'
      - $ref: '#/components/schemas/MoveItemEdit'
      - $ref: '#/components/schemas/DeleteItemEdit'
      discriminator:
        propertyName: type
        mapping:
          updateInfo: '#/components/schemas/UpdateInfoEdit'
          updateSettings: '#/components/schemas/UpdateSettingsEdit'
          createItem: '#/components/schemas/CreateItemEdit'
          updateItem: '#/components/schemas/UpdateItemEdit'
          moveItem: '#/components/schemas/MoveItemEdit'
          deleteItem: '#/components/schemas/DeleteItemEdit'
    Entitlement:
      type: object
      properties:
        isPro:
          type: boolean
        status:
          enum:
          - active
          - grace
          - expired
          - null
          type:
          - string
          - 'null'
          description: Null if the account never had Pro.
        grantedBy:
          enum:
          - googlePlay
          - appStore
          - operator
          - null
          type:
          - string
          - 'null'
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - expiresAt
      - grantedBy
      - isPro
      - status
    Form:
      type: object
      properties:
        publishState:
          enum:
          - published
          - unpublished
          - legacy
          type: string
          description: A `legacy` form has no publish settings that Google's API can
            read or change.
        acceptingResponses:
          type: boolean
        formId:
          type: string
        revisionId:
          type: string
        responderUri:
          type: string
        editorUri:
          type: string
          description: The form in Google's web editor.
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        isQuiz:
          type: boolean
        emailCollection:
          enum:
          - 'off'
          - typed
          - verified
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
          description: An item's position is its index.
      required:
      - acceptingResponses
      - description
      - editorUri
      - emailCollection
      - formId
      - isQuiz
      - items
      - publishState
      - responderUri
      - revisionId
      - title
    FormCreation:
      type: object
      properties:
        idempotencyKey:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 300
        description:
          type: string
          default: ''
          maxLength: 100000
        isQuiz:
          type: boolean
          default: false
        emailCollection:
          enum:
          - 'off'
          - typed
          - verified
          type: string
          default: 'off'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
          description: Ids are ignored, except that a jump names its section by itemId.
          maxItems: 1000
      required:
      - idempotencyKey
      - title
    FormImport:
      type: object
      properties:
        text:
          type: string
          description: Any text that holds a link.
          maxLength: 10000
      required:
      - text
    FormOverview:
      type: object
      properties:
        publishState:
          enum:
          - published
          - unpublished
          - legacy
          type: string
          description: A `legacy` form has no publish settings that Google's API can
            read or change.
        acceptingResponses:
          type: boolean
        formId:
          type: string
        title:
          type: string
          maxLength: 100000
        isQuiz:
          type: boolean
        responderUri:
          type: string
        responseCount:
          type: integer
          description: Up to a minute old.
        modifiedAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Null when Drive does not show the form to this app.
      required:
      - acceptingResponses
      - formId
      - isQuiz
      - modifiedAt
      - publishState
      - responderUri
      - responseCount
      - title
    FormResponse:
      type: object
      properties:
        responseId:
          type: string
        submittedAt:
          type: string
          format: date-time
          description: UTC with six decimals, so that string order is the order of
            time.
        answers:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        totalScore:
          type: number
          format: double
        email:
          type: string
        grades:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/Grade'
      required:
      - answers
      - responseId
      - submittedAt
    Grade:
      type: object
      properties:
        score:
          type: number
          format: double
        isCorrect:
          type: boolean
          description: False for a wrong and for an ungraded answer.
      required:
      - isCorrect
      - score
    GridItem:
      type: object
      properties:
        itemId:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        required:
          type: boolean
        image:
          oneOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        kind:
          enum:
          - grid
          type: string
        question:
          $ref: '#/components/schemas/GridQuestion'
      required:
      - description
      - image
      - itemId
      - kind
      - question
      - required
      - title
    GridQuestion:
      type: object
      properties:
        type:
          enum:
          - grid
          type: string
        gridRows:
          type: array
          items:
            $ref: '#/components/schemas/GridRow'
          maxItems: 5000
        gridColumns:
          type: array
          items:
            type: string
            maxLength: 100000
          maxItems: 5000
        gridMultiple:
          type: boolean
      required:
      - gridColumns
      - gridMultiple
      - gridRows
      - type
    GridRow:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        points:
          type: integer
        correctAnswers:
          type: array
          items:
            type: string
            maxLength: 100000
          maxItems: 5000
        isOptional:
          type: boolean
          description: Present only on an optional row of an otherwise required grid.
      required:
      - correctAnswers
      - points
      - questionId
      - title
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
      required:
      - status
    Image:
      type: object
      properties:
        uri:
          type: string
          maxLength: 100000
        altText:
          type: string
          maxLength: 100000
      required:
      - altText
      - uri
    ImageItem:
      type: object
      properties:
        itemId:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        kind:
          enum:
          - image
          type: string
        image:
          $ref: '#/components/schemas/Image'
      required:
      - description
      - image
      - itemId
      - kind
      - title
    ImageUpload:
      type: object
      properties:
        image:
          type: string
          format: binary
          description: JPEG, PNG, WebP or GIF; at most 10 MB and 50 megapixels.
      required:
      - image
    Item:
      oneOf:
      - $ref: '#/components/schemas/QuestionItem'
      - $ref: '#/components/schemas/GridItem'
      - $ref: '#/components/schemas/SectionItem'
      - $ref: '#/components/schemas/TextItem'
      - $ref: '#/components/schemas/ImageItem'
      - $ref: '#/components/schemas/UnsupportedItem'
      discriminator:
        propertyName: kind
        mapping:
          question: '#/components/schemas/QuestionItem'
          grid: '#/components/schemas/GridItem'
          section: '#/components/schemas/SectionItem'
          text: '#/components/schemas/TextItem'
          image: '#/components/schemas/ImageItem'
          unsupported: '#/components/schemas/UnsupportedItem'
    Jump:
      type: object
      properties:
        action:
          enum:
          - next
          - restart
          - submit
          - section
          type: string
        sectionId:
          type:
          - string
          - 'null'
          description: The target's itemId when action is `section`, otherwise null.
          maxLength: 200
      required:
      - action
      - sectionId
    MoveItemEdit:
      type: object
      description: '`toIndex` is the item''s index after the move. A move must be
        the last edit of its batch.'
      properties:
        type:
          enum:
          - moveItem
          type: string
        itemId:
          type: string
          maxLength: 200
        fromIndex:
          type: integer
          maximum: 5000
          minimum: 0
        toIndex:
          type: integer
          maximum: 5000
          minimum: 0
      required:
      - fromIndex
      - itemId
      - toIndex
      - type
    Option:
      type: object
      properties:
        value:
          type: string
          description: Empty when isOther is true.
          maxLength: 100000
        isOther:
          type: boolean
        jump:
          oneOf:
          - $ref: '#/components/schemas/Jump'
          - type: 'null'
        image:
          oneOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
      required:
      - image
      - isOther
      - jump
      - value
    ParagraphQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - paragraph
          type: string
      required:
      - feedbackGeneral
      - points
      - questionId
      - type
    PublishState:
      type: object
      properties:
        publishState:
          enum:
          - published
          - unpublished
          - legacy
          type: string
          description: A `legacy` form has no publish settings that Google's API can
            read or change.
        acceptingResponses:
          type: boolean
      required:
      - acceptingResponses
      - publishState
    PublishStateChange:
      type: object
      properties:
        acceptingResponses:
          type: boolean
      required:
      - acceptingResponses
    Purchase:
      type: object
      properties:
        store:
          enum:
          - googlePlay
          - appStore
          type: string
        purchaseToken:
          type: string
          description: Google Play's purchase token, or StoreKit's signed transaction.
          maxLength: 20000
          pattern: ^[A-Za-z0-9_-][!-~]*$
      required:
      - purchaseToken
      - store
    Question:
      oneOf:
      - $ref: '#/components/schemas/ShortQuestion'
      - $ref: '#/components/schemas/ParagraphQuestion'
      - $ref: '#/components/schemas/ChoiceQuestion'
      - $ref: '#/components/schemas/ScaleQuestion'
      - $ref: '#/components/schemas/RatingQuestion'
      - $ref: '#/components/schemas/DateQuestion'
      - $ref: '#/components/schemas/TimeQuestion'
      discriminator:
        propertyName: type
        mapping:
          short: '#/components/schemas/ShortQuestion'
          paragraph: '#/components/schemas/ParagraphQuestion'
          radio: '#/components/schemas/ChoiceQuestion'
          checkbox: '#/components/schemas/ChoiceQuestion'
          dropdown: '#/components/schemas/ChoiceQuestion'
          scale: '#/components/schemas/ScaleQuestion'
          rating: '#/components/schemas/RatingQuestion'
          date: '#/components/schemas/DateQuestion'
          time: '#/components/schemas/TimeQuestion'
    QuestionItem:
      type: object
      properties:
        itemId:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        required:
          type: boolean
        image:
          oneOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        kind:
          enum:
          - question
          type: string
        question:
          $ref: '#/components/schemas/Question'
      required:
      - description
      - image
      - itemId
      - kind
      - question
      - required
      - title
    RatingQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - rating
          type: string
        ratingMax:
          type: integer
        ratingIcon:
          enum:
          - star
          - heart
          - thumbUp
          type: string
      required:
      - feedbackGeneral
      - points
      - questionId
      - ratingIcon
      - ratingMax
      - type
    ResponderRules:
      type: object
      properties:
        isClosed:
          type: boolean
          description: Google hides the jumps and validation rules of a closed or
            unpublished form.
        blockers:
          type: array
          items:
            enum:
            - signInRequired
            - oneResponseOnly
            - fileUpload
            - verifiedEmail
            - responseCopy
            type: string
        afterSectionJumps:
          type: array
          items:
            $ref: '#/components/schemas/AfterSectionJump'
        validationRules:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/ValidationRule'
          description: By question id.
      required:
      - afterSectionJumps
      - blockers
      - isClosed
      - validationRules
    ResponseBatch:
      type: object
      properties:
        responses:
          type: array
          items:
            $ref: '#/components/schemas/FormResponse'
        cursor:
          type: string
        cutoff:
          type: string
          format: date-time
          description: The next load replaces every response submitted after this
            time.
        hasMore:
          type: boolean
          description: The load continues with `cursor`.
        isReset:
          type: boolean
          description: A full load starts with this batch, and replaces every earlier
            response.
      required:
      - cursor
      - cutoff
      - hasMore
      - isReset
      - responses
    ScaleQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - scale
          type: string
        scaleLow:
          type: integer
        scaleHigh:
          type: integer
        lowLabel:
          type: string
          maxLength: 100000
        highLabel:
          type: string
          maxLength: 100000
      required:
      - feedbackGeneral
      - highLabel
      - lowLabel
      - points
      - questionId
      - scaleHigh
      - scaleLow
      - type
    SectionItem:
      type: object
      properties:
        itemId:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        kind:
          enum:
          - section
          type: string
      required:
      - description
      - itemId
      - kind
      - title
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - accessToken
      - account
      - refreshToken
    SessionRefresh:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 2000
      required:
      - refreshToken
    ShortQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - short
          type: string
        correctAnswers:
          type: array
          items:
            type: string
            maxLength: 100000
          maxItems: 5000
      required:
      - correctAnswers
      - feedbackGeneral
      - points
      - questionId
      - type
    SignInStart:
      type: object
      properties:
        state:
          type: string
        authorizeUrl:
          type: string
      required:
      - authorizeUrl
      - state
    Submission:
      type: object
      properties:
        localId:
          type: string
          format: uuid
          description: A repeat of a localId records nothing more.
        answers:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
              maxLength: 100000
            maxItems: 2000
          description: Values by question id.
        pageHistory:
          type: array
          items:
            type: integer
            minimum: 0
          description: The indexes of the visited sections, in order. The first page
            is 0.
          maxItems: 1000
          minItems: 1
        email:
          type: string
          default: ''
          maxLength: 320
      required:
      - answers
      - localId
      - pageHistory
    SubmissionPending:
      type: object
      properties:
        localId:
          type: string
          format: uuid
        status:
          enum:
          - pending
          type: string
        retryAfterSeconds:
          type: integer
      required:
      - localId
      - retryAfterSeconds
      - status
    SubmissionProblem:
      type: object
      properties:
        reason:
          enum:
          - questionRemoved
          - questionChanged
          - optionRemoved
          - sectionsChanged
          - answerRequired
          - emailRequired
          - emailNotCollected
          - ruleBroken
          - unknown
          type: string
        questionId:
          type:
          - string
          - 'null'
          maxLength: 100000
        questionTitle:
          type: string
          description: Empty when the form no longer has the question.
          maxLength: 100000
        ruleMessage:
          type: string
          maxLength: 100000
      required:
      - questionId
      - questionTitle
      - reason
      - ruleMessage
    SubmissionReceipt:
      type: object
      properties:
        localId:
          type: string
          format: uuid
        status:
          enum:
          - delivered
          type: string
      required:
      - localId
      - status
    SubmissionRejection:
      type: object
      properties:
        code:
          enum:
          - submission_rejected
          - provider_rejected
          type: string
        message:
          type: string
        problem:
          $ref: '#/components/schemas/SubmissionProblem'
      required:
      - code
      - message
    TextItem:
      type: object
      properties:
        itemId:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        kind:
          enum:
          - text
          type: string
      required:
      - description
      - itemId
      - kind
      - title
    TimeQuestion:
      type: object
      properties:
        questionId:
          type: string
          description: Empty until Google assigns it.
          maxLength: 200
        points:
          type: integer
        feedbackGeneral:
          type: string
          maxLength: 100000
        linkedFeedback:
          type: array
          items:
            enum:
            - feedbackGeneral
            - feedbackRight
            - feedbackWrong
            type: string
          description: The feedback fields that also hold links or videos. Absent
            if there are none.
          maxItems: 5000
        type:
          enum:
          - time
          type: string
        isDuration:
          type: boolean
      required:
      - feedbackGeneral
      - isDuration
      - points
      - questionId
      - type
    UnsupportedItem:
      type: object
      properties:
        itemId:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
        kind:
          enum:
          - unsupported
          type: string
        unsupportedType:
          enum:
          - video
          - fileUpload
          - unknown
          type: string
        questionId:
          type:
          - string
          - 'null'
          maxLength: 200
        points:
          type: integer
      required:
      - description
      - itemId
      - kind
      - points
      - questionId
      - title
      - unsupportedType
    UpdateInfoEdit:
      type: object
      properties:
        type:
          enum:
          - updateInfo
          type: string
        title:
          type: string
          maxLength: 100000
        description:
          type: string
          maxLength: 100000
      required:
      - type
    UpdateItemEdit:
      type: object
      description: Writes only the fields that differ. A change to or from a grid
        replaces the item.
      properties:
        type:
          enum:
          - updateItem
          type: string
        index:
          type: integer
          maximum: 5000
          minimum: 0
        previousItem:
          $ref: '#/components/schemas/Item'
        updatedItem:
          $ref: '#/components/schemas/Item'
      required:
      - index
      - previousItem
      - type
      - updatedItem
    UpdateSettingsEdit:
      type: object
      properties:
        type:
          enum:
          - updateSettings
          type: string
        isQuiz:
          type: boolean
          description: False erases all grading.
        emailCollection:
          enum:
          - 'off'
          - typed
          - verified
          type: string
      required:
      - type
    UploadedImage:
      type: object
      properties:
        uri:
          type: string
          description: Valid for 15 minutes, as the `image.uri` of an item.
      required:
      - uri
    ValidationRule:
      type: object
      properties:
        type:
          enum:
          - numberGreaterThan
          - numberAtLeast
          - numberLessThan
          - numberAtMost
          - numberEqual
          - numberNotEqual
          - numberBetween
          - numberNotBetween
          - number
          - wholeNumber
          - textContains
          - textNotContains
          - email
          - url
          - patternContains
          - patternNotContains
          - patternMatches
          - patternNotMatches
          - lengthAtMost
          - lengthAtLeast
          - selectAtLeast
          - selectAtMost
          - selectExactly
          - onePerColumn
          type: string
        arguments:
          type: array
          items:
            type: string
            maxLength: 100000
        message:
          type: string
          description: The owner's own error text, or empty.
          maxLength: 100000
      required:
      - arguments
      - message
      - type
    WatchRegistration:
      type: object
      properties:
        id:
          type: string
          format: uuid
        formId:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - formId
      - id
    WatchRequest:
      type: object
      properties:
        formId:
          type: string
          maxLength: 200
          pattern: ^[-a-zA-Z0-9_]+$
        pushToken:
          type: string
          maxLength: 4096
      required:
      - formId
      - pushToken
    ErrorCode:
      type: string
      enum:
      - check_in_limit_reached
      - creation_in_progress
      - delivery_ambiguous
      - draft_failed
      - drafting_not_configured
      - drafting_unavailable
      - drive_listing_required
      - form_closed
      - form_not_found
      - form_not_importable
      - form_restricted
      - image_invalid
      - image_too_large
      - import_search_incomplete
      - internal_error
      - invalid_request
      - legacy_form
      - link_not_recognized
      - not_found
      - notifications_unavailable
      - pro_required
      - provider_rejected
      - provider_unavailable
      - purchase_already_claimed
      - purchase_invalid
      - push_token_invalid
      - rate_limited
      - request_too_large
      - revision_conflict
      - scope_missing
      - server_unavailable
      - session_expired
      - sign_in_expired
      - store_unavailable
      - submission_rejected
      - watch_limit_reached
      - web_editor_required
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
      required:
      - code
      - message
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
