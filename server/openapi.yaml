openapi: 3.0.3
info:
  title: Tapalong API
  version: 1.1.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: accountPartialUpdate
      parameters:
      - in: query
        name: ageMs
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Milliseconds since the member made the change.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: accountDestroy
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/status:
    post:
      operationId: accountStatusCreate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberReferenceRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountStatus'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ask:
    post:
      operationId: askCreate
      tags:
      - ask
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueryRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneNumberRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResendCooldown'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout-others:
    post:
      operationId: authLogoutOthersCreate
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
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
  /catalogue:
    get:
      operationId: catalogueRetrieve
      tags:
      - catalogue
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalogue'
          description: ''
        '304':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    post:
      operationId: eventsCreate
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UsageEventRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /explain:
    post:
      operationId: explainCreate
      tags:
      - explain
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepReferenceRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Explanation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback:
    post:
      operationId: feedbackCreate
      parameters:
      - in: query
        name: ageMs
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Milliseconds since the member made the change.
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /guides/{slug}:
    get:
      operationId: guidesRetrieve
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - guides
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
          description: ''
        '304':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: healthRetrieve
      tags:
      - health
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
  /health/sms:
    get:
      operationId: healthSmsRetrieve
      tags:
      - health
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
  /operator:
    get:
      operationId: operatorRetrieve
      tags:
      - operator
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /progress:
    get:
      operationId: progressList
      tags:
      - progress
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Progress'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /progress/{guideId}:
    put:
      operationId: progressUpdate
      parameters:
      - in: query
        name: ageMs
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Milliseconds since the member made the change.
      - in: path
        name: guideId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - progress
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProgressUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Progress'
          description: ''
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: progressDestroy
      parameters:
      - in: query
        name: ageMs
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Milliseconds since the member made the change.
      - in: path
        name: guideId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - progress
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved:
    get:
      operationId: savedList
      tags:
      - saved
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SavedGuide'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved/{guideId}:
    put:
      operationId: savedUpdate
      parameters:
      - in: query
        name: ageMs
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Milliseconds since the member made the change.
      - in: path
        name: guideId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: savedDestroy
      parameters:
      - in: query
        name: ageMs
        schema:
          type: integer
          minimum: 0
          default: 0
        description: Milliseconds since the member made the change.
      - in: path
        name: guideId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved
      security:
      - tokenAuth: []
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
    AccountStatus:
      type: object
      properties:
        isOpen:
          type: boolean
      required:
      - isOpen
    Branch:
      type: object
      properties:
        label:
          type: string
        stepIndex:
          type: integer
          nullable: true
        guideId:
          type: string
          format: uuid
          nullable: true
      required:
      - guideId
      - label
      - stepIndex
    Catalogue:
      type: object
      properties:
        topics:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
        organisations:
          type: array
          items:
            $ref: '#/components/schemas/Organisation'
        guides:
          type: array
          items:
            $ref: '#/components/schemas/GuideSummary'
      required:
      - guides
      - organisations
      - topics
    EventNameEnum:
      enum:
      - guide_viewed
      - guide_started
      - step_viewed
      - explanation_opened
      - screen_mismatch_reported
      - guide_finished
      type: string
    Explanation:
      type: object
      properties:
        text:
          type: string
          nullable: true
      required:
      - text
    FeedbackRequest:
      type: object
      properties:
        guideId:
          type: string
          format: uuid
        helpful:
          type: boolean
      required:
      - guideId
      - helpful
    Guide:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slug:
          type: string
        title:
          type: string
        summary:
          type: string
        organisationId:
          type: string
        topicId:
          type: string
        platform:
          $ref: '#/components/schemas/PlatformEnum'
        section:
          type: string
        sortOrder:
          type: integer
        icon:
          type: string
        prerequisites:
          type: array
          items:
            type: string
        keywords:
          type: array
          items:
            type: string
        stepCount:
          type: integer
        minutes:
          type: integer
        status:
          $ref: '#/components/schemas/StatusEnum'
        version:
          type: integer
        verifiedOn:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
        warningText:
          type: string
        helpText:
          type: string
        helpPhoneNumber:
          type: string
        completionText:
          type: string
        prerequisiteGuideIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        targetApp:
          allOf:
          - $ref: '#/components/schemas/TargetApp'
          nullable: true
          readOnly: true
        organisation:
          $ref: '#/components/schemas/Organisation'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/Step'
      required:
      - completionText
      - helpPhoneNumber
      - helpText
      - icon
      - id
      - keywords
      - minutes
      - organisation
      - organisationId
      - platform
      - prerequisiteGuideIds
      - prerequisites
      - section
      - slug
      - sortOrder
      - status
      - stepCount
      - steps
      - summary
      - targetApp
      - title
      - topicId
      - updatedAt
      - verifiedOn
      - version
      - warningText
    GuideSuggestion:
      type: object
      properties:
        guideId:
          type: string
          format: uuid
        reason:
          type: string
          description: The guide's summary.
        candidateGuideIds:
          type: array
          items:
            type: string
            format: uuid
          description: Every guide with this title that suits the bank, phone or app
            named, if any.
        isOrganisationNamed:
          type: boolean
      required:
      - candidateGuideIds
      - guideId
      - isOrganisationNamed
      - reason
    GuideSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slug:
          type: string
        title:
          type: string
        summary:
          type: string
        organisationId:
          type: string
        topicId:
          type: string
        platform:
          $ref: '#/components/schemas/PlatformEnum'
        section:
          type: string
        sortOrder:
          type: integer
        icon:
          type: string
        prerequisites:
          type: array
          items:
            type: string
        keywords:
          type: array
          items:
            type: string
        stepCount:
          type: integer
        minutes:
          type: integer
        status:
          $ref: '#/components/schemas/StatusEnum'
        version:
          type: integer
        verifiedOn:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - icon
      - id
      - keywords
      - minutes
      - organisationId
      - platform
      - prerequisites
      - section
      - slug
      - sortOrder
      - status
      - stepCount
      - summary
      - title
      - topicId
      - updatedAt
      - verifiedOn
      - version
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Highlight:
      type: object
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        w:
          type: number
          format: double
        h:
          type: number
          format: double
      required:
      - h
      - w
      - x
      - y
    ImageKindEnum:
      enum:
      - screenshot
      - illustration
      type: string
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        phoneE164:
          type: string
        createdAt:
          type: string
          format: date-time
        statsEnabled:
          type: boolean
        textBoost:
          $ref: '#/components/schemas/TextBoostEnum'
        speechRate:
          $ref: '#/components/schemas/SpeechRateEnum'
        otherSessionCount:
          type: integer
      required:
      - createdAt
      - id
      - otherSessionCount
      - phoneE164
      - speechRate
      - statsEnabled
      - textBoost
    MemberReferenceRequest:
      type: object
      properties:
        memberId:
          type: string
          format: uuid
      required:
      - memberId
    Operator:
      type: object
      properties:
        name:
          type: string
        contact:
          type: string
      required:
      - contact
      - name
    Organisation:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        topicId:
          type: string
        logoUrl:
          type: string
        independenceNote:
          type: string
      required:
      - id
      - independenceNote
      - logoUrl
      - name
      - topicId
    PatchedSettingsRequest:
      type: object
      properties:
        statsEnabled:
          type: boolean
        textBoost:
          $ref: '#/components/schemas/TextBoostEnum'
        speechRate:
          $ref: '#/components/schemas/SpeechRateEnum'
    PhoneNumberRequest:
      type: object
      properties:
        phoneE164:
          type: string
      required:
      - phoneE164
    PlatformEnum:
      enum:
      - any
      - ios
      - android
      type: string
    Progress:
      type: object
      description: The stored progress of one guide.
      properties:
        guideId:
          type: string
          format: uuid
        guideTitle:
          type: string
        organisationName:
          type: string
        guideVersion:
          type: integer
          maximum: 1000000
          minimum: 1
        currentStep:
          type: integer
          maximum: 50
          minimum: 1
        state:
          $ref: '#/components/schemas/StateEnum'
        updatedAt:
          type: string
          format: date-time
      required:
      - currentStep
      - guideId
      - guideTitle
      - guideVersion
      - organisationName
      - state
      - updatedAt
    ProgressUpdateRequest:
      type: object
      properties:
        guideVersion:
          type: integer
          maximum: 1000000
          minimum: 1
        currentStep:
          type: integer
          maximum: 50
          minimum: 1
        state:
          $ref: '#/components/schemas/StateEnum'
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: '`updatedAt` of the server''s record as the device knew it
            before this change.'
        restartAgeMs:
          type: integer
          minimum: 0
          nullable: true
          description: Milliseconds since the restart that this change includes.
      required:
      - currentStep
      - guideVersion
      - state
      - updatedAt
    QueryRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
    ResendCooldown:
      type: object
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    SavedGuide:
      type: object
      description: One saved guide.
      properties:
        guideId:
          type: string
          format: uuid
        guideTitle:
          type: string
        organisationName:
          type: string
        savedAt:
          type: string
          format: date-time
      required:
      - guideId
      - guideTitle
      - organisationName
      - savedAt
    Session:
      type: object
      properties:
        token:
          type: string
        member:
          $ref: '#/components/schemas/Member'
      required:
      - member
      - token
    SpeechRateEnum:
      enum:
      - slow
      - normal
      type: string
    StateEnum:
      enum:
      - in_progress
      - finished
      type: string
    StatusEnum:
      enum:
      - published
      type: string
    Step:
      type: object
      properties:
        id:
          type: string
          format: uuid
        guideId:
          type: string
          format: uuid
        index:
          type: integer
        text:
          type: string
        altText:
          type: string
        imageUrl:
          type: string
        imageAlt:
          type: string
        imageWidth:
          type: integer
        imageHeight:
          type: integer
        imageKind:
          $ref: '#/components/schemas/ImageKindEnum'
        highlight:
          allOf:
          - $ref: '#/components/schemas/Highlight'
          nullable: true
        passwordWarning:
          type: boolean
        linkUrl:
          type: string
          nullable: true
          readOnly: true
        branch:
          allOf:
          - $ref: '#/components/schemas/Branch'
          nullable: true
          readOnly: true
      required:
      - altText
      - branch
      - guideId
      - highlight
      - id
      - imageAlt
      - imageHeight
      - imageKind
      - imageUrl
      - imageWidth
      - index
      - linkUrl
      - passwordWarning
      - text
    StepReferenceRequest:
      type: object
      properties:
        stepId:
          type: string
          format: uuid
        guideVersion:
          type: integer
          maximum: 1000000
          minimum: 1
      required:
      - guideVersion
      - stepId
    SuggestionList:
      type: object
      properties:
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/GuideSuggestion'
      required:
      - suggestions
    TargetApp:
      type: object
      properties:
        name:
          type: string
        androidPackage:
          type: string
        iosUrl:
          type: string
      required:
      - androidPackage
      - iosUrl
      - name
    TextBoostEnum:
      enum:
      - 'off'
      - large
      - xlarge
      type: string
    Topic:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        pictureUrl:
          type: string
        sortOrder:
          type: integer
      required:
      - id
      - name
      - pictureUrl
      - sortOrder
    UsageEventRequest:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/EventNameEnum'
        guideId:
          type: string
          format: uuid
        stepIndex:
          type: integer
          maximum: 50
          minimum: 1
        at:
          type: string
          format: date-time
      required:
      - at
      - name
    VerificationRequest:
      type: object
      properties:
        phoneE164:
          type: string
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - phoneE164
    Error:
      type: object
      required:
      - code
      - detail
      properties:
        code:
          type: string
          enum:
          - validation_error
          - invalid_phone_number
          - code_incorrect
          - code_expired
          - card_number_detected
          - bank_details_detected
          - not_authenticated
          - not_found
          - guide_not_found
          - step_not_found
          - method_not_allowed
          - not_acceptable
          - payload_too_large
          - unsupported_media_type
          - resend_cooldown_active
          - rate_limited
          - server_error
          - service_unavailable
          - sms_unavailable
          - assistant_unavailable
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
