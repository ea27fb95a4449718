CREATE SCHEMA drizzle;
CREATE TYPE public.drone_type AS ENUM (
    'multirotor',
    'fixedWing',
    'vtol',
    'singleRotor'
);
CREATE TYPE public.membership_status AS ENUM (
    'pending',
    'active',
    'removed',
    'left'
);
CREATE TYPE public.operation_type AS ENUM (
    'part107',
    'recreational',
    'publicCoa',
    'training',
    'other'
);
CREATE TYPE public.pilot_category AS ENUM (
    'part107',
    'recreational'
);
CREATE TYPE public.plan_status AS ENUM (
    'active',
    'pastDue',
    'cancelled'
);
CREATE TYPE public.record_type AS ENUM (
    'profile',
    'drone',
    'customItem',
    'run',
    'log'
);
CREATE TYPE public.run_outcome AS ENUM (
    'inProgress',
    'go',
    'noGo'
);
CREATE TYPE public.section_key AS ENUM (
    'visual',
    'controls',
    'battery',
    'environment',
    'crew',
    'risk',
    'imsafe'
);
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.airspace_chunks (
    layer text NOT NULL,
    chunk_index integer NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.airspace_data_sets (
    layer text NOT NULL,
    version text NOT NULL,
    chunk_count integer NOT NULL,
    feature_count integer NOT NULL,
    source text NOT NULL,
    data_date date NOT NULL,
    checked_at timestamp(3) with time zone NOT NULL,
    source_revisions jsonb NOT NULL
);
CREATE TABLE public.checkouts (
    user_id uuid NOT NULL,
    reference text NOT NULL,
    company_name text NOT NULL,
    latest_plan_update jsonb
);
CREATE TABLE public.companies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    owner_id uuid NOT NULL,
    checkout_reference text NOT NULL,
    plan_status public.plan_status NOT NULL,
    plan_renews_at timestamp(3) with time zone,
    plan_changed_at timestamp(3) with time zone NOT NULL,
    invite_token text
);
CREATE TABLE public.custom_items (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    change_id uuid NOT NULL,
    version bigint NOT NULL,
    aircraft_type public.drone_type NOT NULL,
    section_key public.section_key NOT NULL,
    text text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.deleted_account_ids (
    id_hash text NOT NULL
);
CREATE TABLE public.deleted_account_tokens (
    token_hash text NOT NULL
);
CREATE TABLE public.drones (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    change_id uuid NOT NULL,
    version bigint NOT NULL,
    nickname text NOT NULL,
    model text NOT NULL,
    type public.drone_type NOT NULL,
    registration text NOT NULL,
    serial text,
    weight_grams integer NOT NULL,
    retired boolean NOT NULL,
    max_wind_kt integer,
    registration_expiry_date date,
    CONSTRAINT drones_weight_grams CHECK ((weight_grams >= 1))
);
CREATE TABLE public.log_versions (
    user_id uuid NOT NULL,
    entry_id uuid NOT NULL,
    change_id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    superseded_at timestamp(3) with time zone NOT NULL,
    version bigint NOT NULL,
    fields jsonb NOT NULL
);
CREATE TABLE public.logs (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    change_id uuid NOT NULL,
    version bigint NOT NULL,
    date date NOT NULL,
    location_name text NOT NULL,
    lat double precision,
    lon double precision,
    drone_id uuid,
    drone_model text NOT NULL,
    drone_type public.drone_type NOT NULL,
    total_minutes integer NOT NULL,
    pic_minutes integer NOT NULL,
    remote_pic_minutes integer NOT NULL,
    flight_count integer NOT NULL,
    operation_type public.operation_type NOT NULL,
    registration text NOT NULL,
    certificate_number text NOT NULL,
    crew_size integer NOT NULL,
    notes text NOT NULL,
    is_simulator boolean NOT NULL,
    company_id uuid,
    checklist_run_id uuid,
    created_at timestamp(3) with time zone NOT NULL,
    start_time text,
    is_night boolean NOT NULL,
    job_reference text NOT NULL,
    authorization_reference text NOT NULL,
    CONSTRAINT logs_crew_size CHECK ((crew_size >= 1)),
    CONSTRAINT logs_flight_count CHECK ((flight_count >= 1)),
    CONSTRAINT logs_pic_minutes CHECK (((pic_minutes >= 0) AND (pic_minutes <= total_minutes))),
    CONSTRAINT logs_remote_pic_minutes CHECK (((remote_pic_minutes >= 0) AND (remote_pic_minutes <= total_minutes))),
    CONSTRAINT logs_total_minutes CHECK (((total_minutes >= 1) AND (total_minutes <= 1440)))
);
CREATE TABLE public.memberships (
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    status public.membership_status NOT NULL,
    requested_at timestamp(3) with time zone NOT NULL,
    decided_at timestamp(3) with time zone,
    leave_date date,
    leave_sync_version bigint,
    CONSTRAINT memberships_leave CHECK (((leave_date IS NULL) = (leave_sync_version IS NULL)))
);
CREATE TABLE public.profiles (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    change_id uuid NOT NULL,
    version bigint NOT NULL,
    display_name text NOT NULL,
    certificate_number text,
    pilot_category public.pilot_category NOT NULL,
    training_date date
);
CREATE TABLE public.queued_mails (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    recipient text NOT NULL,
    reply_to text,
    subject text NOT NULL,
    text text NOT NULL,
    failure_count integer DEFAULT 0 NOT NULL,
    rejection_count integer DEFAULT 0 NOT NULL,
    retry_at timestamp(3) with time zone
);
CREATE UNLOGGED TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.runs (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    change_id uuid NOT NULL,
    version bigint NOT NULL,
    template_id text NOT NULL,
    pilot_name text NOT NULL,
    certificate_number text NOT NULL,
    drone_id uuid,
    drone_nickname text NOT NULL,
    drone_model text NOT NULL,
    drone_type public.drone_type NOT NULL,
    registration text NOT NULL,
    started_at timestamp(3) with time zone NOT NULL,
    completed_at timestamp(3) with time zone,
    sections jsonb NOT NULL,
    answers jsonb NOT NULL,
    risk_severity integer,
    risk_likelihood integer,
    risk_score integer,
    metar_snapshot text,
    outcome public.run_outcome NOT NULL,
    site_name text DEFAULT ''::text NOT NULL,
    lat double precision,
    lon double precision,
    authorization_reference text DEFAULT ''::text NOT NULL,
    briefing jsonb,
    previous_run_id uuid,
    CONSTRAINT runs_outcome CHECK (((outcome = 'inProgress'::public.run_outcome) = (completed_at IS NULL))),
    CONSTRAINT runs_risk_score CHECK (((risk_score >= 1) AND (risk_score <= 25)))
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    signed_in_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.support_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sync_epochs (
    id integer DEFAULT 1 NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    CONSTRAINT sync_epochs_single_row CHECK ((id = 1))
);
CREATE TABLE public.templates (
    id text NOT NULL,
    aircraft_type public.drone_type NOT NULL,
    version integer NOT NULL,
    sections jsonb NOT NULL
);
CREATE TABLE public.tombstones (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    change_id uuid NOT NULL,
    version bigint NOT NULL,
    record_type public.record_type NOT NULL
);
CREATE TABLE public.upstream_request_slots (
    provider text NOT NULL,
    next_request_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.upstream_responses (
    key text NOT NULL,
    value json,
    fetched_at timestamp(3) with time zone,
    refresh_at timestamp(3) with time zone NOT NULL,
    status text NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    google_uid text NOT NULL,
    email text NOT NULL,
    sync_version bigint DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '268e4e5d06a3fe583859e97509ada9d3f7de940380c71f881ee04c7661e9f333', 1799361024074);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, 'b5e426c628eda61dea60e71aa479ef7ab5aca79870dbe2144cd356aa74e88053', 1799361025860);
INSERT INTO public.airspace_chunks VALUES ('stadiums', 0, '{"records":[{"floor":{"valueFt":0,"reference":"AGL"},"ceiling":{"valueFt":3000,"reference":"AGL"},"timesOfUse":null,"agency":null,"startsAt":null,"endsAt":null,"kind":"stadium","name":"Sample stadium","geometry":{"type":"Polygon","coordinates":[[[-121.9694,37.45333],[-121.97558,37.45309],[-121.98169,37.45236],[-121.98769,37.45117],[-121.99351,37.44952],[-121.9991,37.44742],[-122.00441,37.44489],[-122.00937,37.44196],[-122.01395,37.43867],[-122.0181,37.43503],[-122.02178,37.43108],[-122.02496,37.42687],[-122.0276,37.42243],[-122.02968,37.41781],[-122.03117,37.41304],[-122.03208,37.40819],[-122.03238,37.40328],[-122.03207,37.39838],[-122.03116,37.39352],[-122.02965,37.38876],[-122.02757,37.38414],[-122.02492,37.3797],[-122.02174,37.3755],[-122.01806,37.37155],[-122.01391,37.36792],[-122.00933,37.36462],[-122.00437,37.3617],[-121.99907,37.35918],[-121.99348,37.35708],[-121.98767,37.35543],[-121.98168,37.35423],[-121.97557,37.35351],[-121.9694,37.35327],[-121.96323,37.35351],[-121.95712,37.35423],[-121.95113,37.35543],[-121.94532,37.35708],[-121.93973,37.35918],[-121.93443,37.3617],[-121.92947,37.36462],[-121.92489,37.36792],[-121.92074,37.37155],[-121.91706,37.3755],[-121.91388,37.3797],[-121.91123,37.38414],[-121.90915,37.38876],[-121.90764,37.39352],[-121.90673,37.39838],[-121.90642,37.40328],[-121.90672,37.40819],[-121.90763,37.41304],[-121.90912,37.41781],[-121.9112,37.42243],[-121.91384,37.42687],[-121.91702,37.43108],[-121.9207,37.43503],[-121.92485,37.43867],[-121.92943,37.44196],[-121.93439,37.44489],[-121.9397,37.44742],[-121.94529,37.44952],[-121.95111,37.45117],[-121.95711,37.45236],[-121.96322,37.45309],[-121.9694,37.45333]]]}}]}');
INSERT INTO public.airspace_chunks VALUES ('tfr', 0, '{"records":[{"kind":"tfr","tfr":{"id":"9/0001","title":"Sample security TFR, Golden Gate","regulation":"14 CFR 99.7","text":"Sample data – not for flight. FDC 9/0001 TEMPORARY FLIGHT RESTRICTIONS. UAS FLT OPS ARE PROHIBITED WI THE AREA DEFINED IN THIS NOTICE.","startsAt":null,"endsAt":"2027-02-04T00:00:00.000Z","areas":[{"floor":{"valueFt":0,"reference":"AGL"},"ceiling":{"valueFt":3000,"reference":"AGL"},"schedules":[{"startsAt":null,"endsAt":"2027-02-04T00:00:00.000Z","dailyWindow":null}],"geometry":{"type":"Polygon","coordinates":[[[-122.4783,37.836575499505635],[-122.48036958510707,37.836495184314465],[-122.4824192255697,37.83625501274188],[-122.48442916933706,37.83585729931649],[-122.486380047671,37.83530587674492],[-122.48825306213455,37.83460605890434],[-122.49003016603152,37.8337645895369],[-122.49169423853449,37.832789577145576],[-122.49322924981163,37.83169041672436],[-122.4946204155525,37.83047769908348],[-122.49585433939919,37.82916310865047],[-122.49691914190912,37.82775931073926],[-122.4978045748094,37.826279829380574],[-122.49850211944843,37.824738916897964],[-122.49900506850616,37.82315141649222],[-122.49930859018838,37.8215326191638],[-122.49940977430258,37.81989811635601],[-122.4993076597893,37.81826364974191],[-122.49900324346275,37.81664495960364],[-122.49849946989602,37.81505763326527],[-122.49780120256878,37.81351695503794],[-122.49691517657362,37.81203775912014],[-122.4958499333544,37.81063428686608],[-122.4946157381202,37.8093200497917],[-122.49322448074294,37.80810769963152],[-122.49168956110204,37.80700890669103],[-122.49002575998641,37.80603424765835],[-122.48824909679865,37.805193103948106],[-122.48637667542998,37.80449357154846],[-122.48442651978425,37.803942383232226],[-122.48241740052596,37.803544843874235],[-122.48036865470785,37.80330477949183],[-122.4783,37.80322450049436],[-122.47623134529218,37.80330477949183],[-122.47418259947406,37.803544843874235],[-122.47217348021577,37.803942383232226],[-122.47022332457004,37.80449357154846],[-122.46835090320137,37.805193103948106],[-122.46657424001361,37.80603424765835],[-122.46491043889799,37.80700890669103],[-122.46337551925708,37.80810769963152],[-122.46198426187982,37.8093200497917],[-122.46075006664562,37.81063428686608],[-122.4596848234264,37.81203775912014],[-122.45879879743124,37.81351695503794],[-122.458100530104,37.81505763326527],[-122.45759675653727,37.81664495960364],[-122.45729234021073,37.81826364974191],[-122.45719022569745,37.81989811635601],[-122.45729140981165,37.8215326191638],[-122.45759493149386,37.82315141649222],[-122.45809788055159,37.824738916897964],[-122.45879542519063,37.826279829380574],[-122.4596808580909,37.82775931073926],[-122.46074566060084,37.82916310865047],[-122.46197958444752,37.83047769908348],[-122.46337075018839,37.83169041672436],[-122.46490576146553,37.832789577145576],[-122.4665698339685,37.8337645895369],[-122.46834693786548,37.83460605890434],[-122.470219952329,37.83530587674492],[-122.47217083066296,37.83585729931649],[-122.47418077443032,37.83625501274188],[-122.47623041489295,37.836495184314465],[-122.4783,37.836575499505635]]]}}],"isParsed":true}},{"kind":"tfr","tfr":{"id":"9/0002","title":"Sample event TFR, Berkeley","regulation":"14 CFR 99.7","text":"Sample data – not for flight. FDC 9/0002 TEMPORARY FLIGHT RESTRICTIONS. UAS FLT OPS ARE PROHIBITED WI THE AREA DEFINED IN THIS NOTICE.","startsAt":"2027-01-07T00:00:00.000Z","endsAt":"2027-01-08T00:00:00.000Z","areas":[{"floor":{"valueFt":0,"reference":"AGL"},"ceiling":{"valueFt":3000,"reference":"AGL"},"schedules":[{"startsAt":"2027-01-07T00:00:00.000Z","endsAt":"2027-01-08T00:00:00.000Z","dailyWindow":null}],"geometry":{"type":"Polygon","coordinates":[[[-122.27270000000003,37.888275499505646],[-122.2747710374241,37.888195184280725],[-122.27682211618271,37.887955012608174],[-122.27883347034035,37.88755729902047],[-122.28078571754554,37.887005876230475],[-122.28266004615156,37.88630605812375],[-122.28443839678442,37.88546458845266],[-122.28610363659365,37.884489575731884],[-122.28763972449562,37.88339041496808],[-122.28903186580801,37.88217769698464],[-122.29026665478105,37.88086310622226],[-122.29133220365061,37.879459308007526],[-122.29221825697225,37.87797982638285],[-122.29291629014138,37.876438913681994],[-122.2934195911598,37.87485141311413],[-122.29372332487429,37.873232615685936],[-122.2938245790834,37.871598112844566],[-122.29372239208706,37.86996364626435],[-122.29341776143184,37.86834495622614],[-122.29291363378806,37.86675763005014],[-122.29221487607576,37.86521695204125],[-122.29132822813685,37.863737756389575],[-122.29026223742677,37.862334284439086],[-122.28902717636961,37.861020047694055],[-122.28763494318561,37.85980769787636],[-122.2860989471551,37.858708905278334],[-122.2844339794298,37.857734246574935],[-122.2826560706374,37.85689310316813],[-122.28078233664858,37.856193571034446],[-122.27883081398662,37.855642382936466],[-122.27682028645442,37.85524484374066],[-122.27477010463672,37.85500477945812],[-122.27270000000003,37.85492450049437],[-122.2706298953633,37.85500477945812],[-122.26857971354562,37.85524484374066],[-122.26656918601341,37.855642382936466],[-122.26461766335146,37.856193571034446],[-122.26274392936264,37.85689310316813],[-122.26096602057022,37.857734246574935],[-122.25930105284493,37.858708905278334],[-122.25776505681442,37.85980769787636],[-122.25637282363041,37.861020047694055],[-122.25513776257326,37.862334284439086],[-122.2540717718632,37.863737756389575],[-122.25318512392428,37.86521695204125],[-122.25248636621198,37.86675763005014],[-122.25198223856819,37.86834495622614],[-122.25167760791297,37.86996364626435],[-122.25157542091664,37.871598112844566],[-122.25167667512574,37.873232615685936],[-122.25198040884023,37.87485141311413],[-122.25248370985865,37.876438913681994],[-122.25318174302778,37.87797982638285],[-122.25406779634942,37.879459308007526],[-122.25513334521898,37.88086310622226],[-122.25636813419202,37.88217769698464],[-122.25776027550441,37.88339041496808],[-122.25929636340638,37.884489575731884],[-122.26096160321562,37.88546458845266],[-122.26273995384847,37.88630605812375],[-122.26461428245452,37.887005876230475],[-122.26656652965968,37.88755729902047],[-122.26857788381731,37.887955012608174],[-122.27062896257593,37.888195184280725],[-122.27270000000003,37.888275499505646]]]}}],"isParsed":true}},{"kind":"tfr","tfr":{"id":"9/0003","title":"Sample nationwide notice","regulation":"14 CFR 99.7","text":"Sample data – not for flight. FDC 9/0003 TEMPORARY FLIGHT RESTRICTIONS. UAS FLT OPS ARE PROHIBITED WI THE AREA DEFINED IN THIS NOTICE.","startsAt":null,"endsAt":null,"areas":[],"isParsed":true}}]}');
INSERT INTO public.airspace_data_sets VALUES ('stadiums', '988449663693cc7b', 1, 1, 'sample', '2027-01-05', '2027-01-05 18:00:00+00', '{"stadiums": "2027-01-05T00:00:00.000Z"}');
INSERT INTO public.airspace_data_sets VALUES ('tfr', '34ec3acdf3abf040', 1, 3, 'sample', '2027-01-05', '2027-01-05 18:00:00+00', '{"9/0001": "2027-01-05", "9/0002": "2027-01-05", "9/0003": "2027-01-05"}');
INSERT INTO public.checkouts VALUES ('6865f6df-66c7-4180-8103-a4f33fceb2c5', 'VRLiFwXxgx_zZes4fpeyu_kNHbNmlQSy', 'Unpaid company', NULL);
INSERT INTO public.companies VALUES ('65861f0d-4968-4dec-bdbc-79df0e6fef2d', 'Test company', 'acd44306-ffe8-45c9-8749-3acf50ff025c', 'VPI7or6sgH9VvC8vQd0bz7N1fMKVs4af', 'active', NULL, '2027-01-01 00:00:00+00', NULL);
INSERT INTO public.custom_items VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000002', '2027-01-05 18:00:00+00', '6e527313-4cbc-4a4c-af17-a0db804747c0', 3, 'fixedWing', 'visual', 'Lens cap off', '2027-01-05 18:00:00+00');
INSERT INTO public.deleted_account_ids VALUES ('4299018b1353355f8bb42eee3539b2a3b7a709616830bb79f8df0b9206c628ff');
INSERT INTO public.deleted_account_ids VALUES ('503dc14b62fef1b9f54e6667f7baa162c0940da0ec0f0d8172e723317f309801');
INSERT INTO public.deleted_account_tokens VALUES ('acc4a79b366ec8cbfe6237b1f3aa0ab5ea6d3fd1f7bd43efb13850ecdaa57f4d');
INSERT INTO public.deleted_account_tokens VALUES ('0d50e5f555ba1f5fee604a48fd0de09b0ab192f8e90442bebd23b716a8e9f043');
INSERT INTO public.drones VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000001', '2027-01-05 18:00:00+00', '6995413d-6ea1-44c1-9e3f-4d5478ed1fe0', 2, 'Work quad', 'Mavic 3', 'multirotor', 'FA3TEST001', 'SN-1', 895, false, 23, '2029-01-01');
INSERT INTO public.log_versions VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000005', '816ed4f7-abd1-4163-8198-4766286ea6fc', '2027-01-05 18:00:00+00', '2027-01-05 18:00:00+00', 10, '{"lat": 37.76, "lon": -122.385, "date": "2027-01-05", "notes": "First draft", "droneId": "00000000-0000-4000-8000-000000000001", "isNight": true, "crewSize": 2, "companyId": "65861f0d-4968-4dec-bdbc-79df0e6fef2d", "createdAt": "2027-01-05T18:00:00.000Z", "droneType": "multirotor", "startTime": "10:00", "droneModel": "Mavic 3", "picMinutes": 0, "flightCount": 2, "isSimulator": false, "jobReference": "J-7", "locationName": "Pier 70, \"north\" lot", "registration": "FA3TEST001", "totalMinutes": 42, "operationType": "part107", "checklistRunId": "00000000-0000-4000-8000-000000000003", "remotePicMinutes": 42, "certificateNumber": "4000001", "authorizationReference": "LAANC-1"}');
INSERT INTO public.log_versions VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000007', '12a64c05-686a-46a8-8be9-eab42d05df76', '2027-01-05 18:00:00+00', '2027-01-05 18:00:00+00', 11, '{"lat": null, "lon": null, "date": "2026-03-07", "notes": "", "droneId": null, "isNight": false, "crewSize": 1, "companyId": null, "createdAt": "2027-01-05T18:00:00.000Z", "droneType": "multirotor", "startTime": null, "droneModel": "Mavic 3", "picMinutes": 0, "flightCount": 1, "isSimulator": false, "jobReference": "", "locationName": "Deleted site", "registration": "", "totalMinutes": 30, "operationType": "part107", "checklistRunId": null, "remotePicMinutes": 0, "certificateNumber": "4000001", "authorizationReference": ""}');
INSERT INTO public.logs VALUES ('8b34a8aa-1f95-4def-87e4-b44182a3e91f', '0c1a2d40-a07b-4862-9757-47685e813004', '2027-01-02 00:00:00+00', '87a66e88-6f70-4991-9b20-a4cb43fd6ef7', 2, '2026-03-07', 'Test field', NULL, NULL, NULL, 'Mavic 3', 'multirotor', 30, 0, 0, 1, 'part107', '', '4000001', 1, 'Written as a member', false, '65861f0d-4968-4dec-bdbc-79df0e6fef2d', NULL, '2027-01-05 18:00:00+00', NULL, false, '', '');
INSERT INTO public.logs VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000006', '2027-01-05 18:00:00+00', '963780d5-9d20-4b60-b51e-07246299cec7', 7, '2026-03-07', 'Simulator', NULL, NULL, NULL, 'Mavic 3', 'multirotor', 60, 0, 0, 1, 'part107', '', '4000001', 1, '', true, NULL, NULL, '2027-01-05 18:00:00+00', NULL, false, '', '');
INSERT INTO public.logs VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000008', '2027-01-05 18:00:00+00', '926fcbb2-f3ca-4a7d-aea5-13b9aba02fe4', 9, '2025-08-01', 'Imported site', NULL, NULL, NULL, 'Mavic 3', 'multirotor', 30, 30, 0, 1, 'part107', '', '4000001', 1, '', false, NULL, NULL, '2027-01-05 18:00:00+00', NULL, false, '', '');
INSERT INTO public.logs VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000005', '2027-01-05 18:00:00.001+00', '85f792d2-e369-4922-8a60-6b15f67b6133', 12, '2027-01-05', 'Pier 70, "north" lot', 37.76, -122.385, '00000000-0000-4000-8000-000000000001', 'Mavic 3', 'multirotor', 42, 0, 42, 2, 'part107', 'FA3TEST001', '4000001', 2, '=Roof survey
Café 🚁', false, '65861f0d-4968-4dec-bdbc-79df0e6fef2d', '00000000-0000-4000-8000-000000000003', '2027-01-05 18:00:00+00', '10:00', true, 'J-7', 'LAANC-1');
INSERT INTO public.memberships VALUES ('65861f0d-4968-4dec-bdbc-79df0e6fef2d', 'acd44306-ffe8-45c9-8749-3acf50ff025c', 'active', '2027-01-05 18:00:00+00', '2027-01-05 18:00:00+00', NULL, NULL);
INSERT INTO public.memberships VALUES ('65861f0d-4968-4dec-bdbc-79df0e6fef2d', '82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 'active', '2027-01-05 18:00:00+00', '2027-01-05 18:00:00+00', NULL, NULL);
INSERT INTO public.memberships VALUES ('65861f0d-4968-4dec-bdbc-79df0e6fef2d', '8b34a8aa-1f95-4def-87e4-b44182a3e91f', 'left', '2027-01-05 18:00:00+00', '2027-01-05 18:00:00+00', '2027-01-05', 2);
INSERT INTO public.profiles VALUES ('acd44306-ffe8-45c9-8749-3acf50ff025c', '00000000-0000-0000-0000-000000000000', '2027-01-05 18:00:00+00', '0e2f0278-beb2-4838-bb53-d7c5981ac874', 1, 'Test owner', '4000001', 'part107', NULL);
INSERT INTO public.profiles VALUES ('8b34a8aa-1f95-4def-87e4-b44182a3e91f', '00000000-0000-0000-0000-000000000000', '2027-01-05 18:00:00+00', '6b77a66f-af01-49a3-a286-7b8ae786d564', 1, 'Past member', '4000001', 'part107', NULL);
INSERT INTO public.profiles VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-0000-0000-000000000000', '2027-01-05 18:00:00+00', '625e87ca-a0d4-48b1-a4fe-455408e8608d', 1, 'Test pilot', '4000001', 'part107', '2026-06-01');
INSERT INTO public.queued_mails VALUES ('54324c84-98cc-4efd-81ba-fa3a65cf819b', '82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 'support@example.com', 'version-1-pilot@example.com', 'Support: Question', 'Sender: version-1-pilot@example.com
User ID: 82c2ca21-15bb-4224-80c0-8ed9dd6fce3f
Sent at: 2027-01-05T18:00:00.000Z
How do I print?', 0, 0, NULL);
INSERT INTO public.rate_limits VALUES ('join-request:82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 1, 1799385671127);
INSERT INTO public.rate_limits VALUES ('join-request:8b34a8aa-1f95-4def-87e4-b44182a3e91f', 1, 1799385671175);
INSERT INTO public.rate_limits VALUES ('request rate:acd44306-ffe8-45c9-8749-3acf50ff025c', 5, 1799382131061);
INSERT INTO public.rate_limits VALUES ('request rate:8b34a8aa-1f95-4def-87e4-b44182a3e91f', 4, 1799382131165);
INSERT INTO public.rate_limits VALUES ('request rate:6865f6df-66c7-4180-8103-a4f33fceb2c5', 1, 1799382131219);
INSERT INTO public.rate_limits VALUES ('request rate:127.0.0.1', 7, 1799382131013);
INSERT INTO public.rate_limits VALUES ('support-messages:82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 1, 1799385671287);
INSERT INTO public.rate_limits VALUES ('request rate:82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 9, 1799382131123);
INSERT INTO public.runs VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000003', '2027-01-05 18:00:00+00', '32fdee08-3c62-46d6-8f6c-42be38ce3623', 4, 'multirotor-v1', 'Test pilot', '4000001', '00000000-0000-4000-8000-000000000001', 'Work quad', 'Mavic 3', 'multirotor', 'FA3TEST001', '2027-01-05 18:00:00+00', '2027-01-05 18:00:00+00', '[{"key": "visual", "items": [{"key": "airframe", "text": "Airframe and landing gear undamaged, fasteners tight", "regulation": "107.15"}, {"key": "sensors", "text": "Camera, sensors and antennas clean and uncovered", "regulation": "107.15"}, {"key": "payload", "text": "Payload secure and within weight and balance limits", "regulation": "107.49(e)"}, {"key": "documents", "text": "Registration marked; certificate or TRUST proof and ID with you", "regulation": "107.7"}, {"key": "arms", "text": "Arms unfolded and locked, with no cracks", "regulation": "107.15"}, {"key": "propellers", "text": "Propellers undamaged, locked and on the right motors", "regulation": "107.15"}, {"key": "motors", "text": "Motors turn freely, with no grit or play"}], "title": "Visual inspection"}, {"key": "controls", "items": [{"key": "control-link", "text": "Control and video links strong; sticks respond correctly", "regulation": "107.49(c)"}, {"key": "navigation", "text": "GPS locked; no compass, IMU or firmware warnings", "regulation": "107.15"}, {"key": "failsafe", "text": "Home point, return altitude and lost-link action set"}, {"key": "remote-id", "text": "Remote ID broadcasting, or flying inside a FRIA", "regulation": "Part 89"}, {"key": "motor-start", "text": "All motors start together and idle smoothly"}], "title": "Controls"}, {"key": "battery", "items": [{"key": "battery-condition", "text": "Batteries latched, with no swelling, damage or unusual heat", "regulation": "107.15"}, {"key": "aircraft-power", "text": "Enough power for the whole flight plus a reserve", "regulation": "107.49(d)"}, {"key": "controller-power", "text": "Controller and display charged; low-battery alerts set", "regulation": "107.49(d)"}], "title": "Battery"}, {"key": "environment", "items": [{"key": "weather", "text": "Wind, gusts, temperature and precipitation within limits", "regulation": "107.49(a)"}, {"key": "visibility", "text": "Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds", "regulation": "107.51"}, {"key": "airspace", "text": "Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed", "regulation": "107.41, 107.47, 107.49(a)"}, {"key": "site", "text": "People, property, wires and other ground hazards located", "regulation": "107.49(a)"}, {"key": "over-people", "text": "No flight over people or moving vehicles unless the aircraft is eligible", "regulation": "107.39, 107.49(f)"}, {"key": "lighting", "text": "Sunset to sunrise: anti-collision light visible for 3 SM", "regulation": "107.29"}], "title": "Environment"}, {"key": "crew", "items": [{"key": "roles", "text": "Remote PIC named; everyone knows their role", "regulation": "107.19, 107.49(b)"}, {"key": "conditions", "text": "Flight plan, operating conditions and hazards briefed", "regulation": "107.49(b)"}, {"key": "emergencies", "text": "Emergency and contingency plans briefed: lost link, flyaway, injury", "regulation": "107.49(b)"}, {"key": "line-of-sight", "text": "Line of sight, observer calls and yielding to aircraft agreed", "regulation": "107.31, 107.33, 107.37"}], "title": "Crew briefing"}, {"key": "risk", "items": [{"key": "mitigations", "text": "Main hazards mitigated; alternate landing area chosen"}, {"key": "risk-acceptance", "text": "The remaining risk is acceptable", "regulation": "107.19"}], "title": "Risk assessment"}, {"key": "imsafe", "items": [{"key": "illness", "text": "Illness: no symptoms that could affect flying", "regulation": "107.17"}, {"key": "medication", "text": "Medication: nothing that impairs judgment or reactions", "regulation": "107.27"}, {"key": "stress", "text": "Stress: able to focus, with no pressure to fly"}, {"key": "alcohol", "text": "Alcohol: none in the last 8 hours, and no after-effects", "regulation": "107.27, 91.17"}, {"key": "fatigue", "text": "Fatigue: rested and alert", "regulation": "107.17"}, {"key": "eating", "text": "Eating and emotion: fed, hydrated and calm"}], "title": "IMSAFE"}]', '{"arms": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "site": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "roles": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "eating": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "motors": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "stress": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "alcohol": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "fatigue": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "illness": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "payload": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "sensors": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "weather": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "airframe": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "airspace": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "failsafe": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "lighting": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "documents": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "remote-id": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "conditions": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "medication": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "navigation": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "propellers": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "visibility": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "emergencies": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "mitigations": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "motor-start": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "over-people": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "control-link": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "line-of-sight": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "aircraft-power": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "risk-acceptance": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "controller-power": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}, "battery-condition": {"note": "", "result": "pass", "answeredAt": "2027-01-05T18:00:00.000Z"}}', 2, 2, 4, 'METAR KSFO 051756Z 28012KT 10SM FEW040 14/10 A3001', 'go', 'Test field', 37.77, -122.42, '', '{"findings": [{"link": "laancProviders", "level": "actionNeeded", "title": "Grid ceiling 200 ft", "topic": "airspace", "detail": "The ceiling is the most the FAA approves without further coordination. It isn''t permission to fly. TST · Test airport · LAANC serves this cell", "regulation": "14 CFR 107.41", "dataTimestamp": "2027-01-05T18:00:00.000Z", "altitudeLimitFt": 200}, {"link": "tfrList", "level": "nothingFound", "title": "TFRs", "topic": "airspace", "detail": "None mapped within 1 NM in the next 2 hours. Some TFRs have no outline.", "regulation": "14 CFR 107.47", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Prohibited and restricted areas", "topic": "airspace", "detail": "None at this site.", "regulation": "14 CFR 107.45", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Security restrictions", "topic": "airspace", "detail": "None at this site.", "regulation": "14 CFR 99.7", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Visibility", "topic": "visibility", "detail": "10 SM.", "regulation": "14 CFR 107.51(c)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Distance from clouds", "topic": "visibility", "detail": "No cloud reported below 900 ft.", "regulation": "14 CFR 107.51(d)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Stadiums", "topic": "airspace", "detail": "None within 3 NM.", "regulation": "14 CFR 99.7", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"link": "notams", "level": "nothingFound", "title": "NOTAMs", "topic": "airspace", "detail": "None about drones, airspace or obstacles within 5 NM.", "regulation": "14 CFR 107.49(a)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Wind", "topic": "weather", "detail": "5 kt at the surface, within the 20 kt limit of Work quad.", "regulation": "14 CFR 107.49(a)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Storms and precipitation", "topic": "weather", "detail": "None reported.", "regulation": "14 CFR 107.49(a)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Freezing", "topic": "weather", "detail": "Above freezing at the station.", "regulation": "14 CFR 107.49(a)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Forecast", "topic": "weather", "detail": "No worsening forecast in the next 2 hours.", "regulation": "14 CFR 107.49(a)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Weather station", "topic": "weather", "detail": "KTST is 0.0 NM away.", "regulation": "14 CFR 107.49(a)", "dataTimestamp": "2027-01-05T18:00:00.000Z"}, {"level": "nothingFound", "title": "Daylight", "topic": "daylight", "detail": "Sunset is at 1:04 AM GMT+0.", "regulation": "14 CFR 107.29", "dataTimestamp": null}, {"level": "nothingFound", "title": "Training", "topic": "documents", "detail": "Your Part 107 training is current through Jun 30, 2028.", "regulation": "14 CFR 107.65", "dataTimestamp": null}, {"level": "nothingFound", "title": "Registration", "topic": "documents", "detail": "The registration of Work quad is current through Jan 1, 2029.", "regulation": "14 CFR Part 48", "dataTimestamp": null}], "position": {"lat": 37.77, "lon": -122.42}, "createdAt": "2027-01-05T18:00:00.000Z", "altitudeLimit": {"reason": "Grid ceiling 200 ft", "limitFt": 200, "isUncertain": false}, "hasSampleData": false}', NULL);
INSERT INTO public.runs VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000004', '2027-01-05 18:00:00+00', 'c5941121-ae22-4cdf-b4df-31c40a6bcfe3', 5, 'multirotor-v1', 'Test pilot', '4000001', NULL, '', '', 'multirotor', '', '2027-01-05 18:00:00+00', NULL, '[{"key": "visual", "items": [{"key": "airframe", "text": "Airframe and landing gear undamaged, fasteners tight", "regulation": "107.15"}, {"key": "sensors", "text": "Camera, sensors and antennas clean and uncovered", "regulation": "107.15"}, {"key": "payload", "text": "Payload secure and within weight and balance limits", "regulation": "107.49(e)"}, {"key": "documents", "text": "Registration marked; certificate or TRUST proof and ID with you", "regulation": "107.7"}, {"key": "arms", "text": "Arms unfolded and locked, with no cracks", "regulation": "107.15"}, {"key": "propellers", "text": "Propellers undamaged, locked and on the right motors", "regulation": "107.15"}, {"key": "motors", "text": "Motors turn freely, with no grit or play"}], "title": "Visual inspection"}, {"key": "controls", "items": [{"key": "control-link", "text": "Control and video links strong; sticks respond correctly", "regulation": "107.49(c)"}, {"key": "navigation", "text": "GPS locked; no compass, IMU or firmware warnings", "regulation": "107.15"}, {"key": "failsafe", "text": "Home point, return altitude and lost-link action set"}, {"key": "remote-id", "text": "Remote ID broadcasting, or flying inside a FRIA", "regulation": "Part 89"}, {"key": "motor-start", "text": "All motors start together and idle smoothly"}], "title": "Controls"}, {"key": "battery", "items": [{"key": "battery-condition", "text": "Batteries latched, with no swelling, damage or unusual heat", "regulation": "107.15"}, {"key": "aircraft-power", "text": "Enough power for the whole flight plus a reserve", "regulation": "107.49(d)"}, {"key": "controller-power", "text": "Controller and display charged; low-battery alerts set", "regulation": "107.49(d)"}], "title": "Battery"}, {"key": "environment", "items": [{"key": "weather", "text": "Wind, gusts, temperature and precipitation within limits", "regulation": "107.49(a)"}, {"key": "visibility", "text": "Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds", "regulation": "107.51"}, {"key": "airspace", "text": "Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed", "regulation": "107.41, 107.47, 107.49(a)"}, {"key": "site", "text": "People, property, wires and other ground hazards located", "regulation": "107.49(a)"}, {"key": "over-people", "text": "No flight over people or moving vehicles unless the aircraft is eligible", "regulation": "107.39, 107.49(f)"}, {"key": "lighting", "text": "Sunset to sunrise: anti-collision light visible for 3 SM", "regulation": "107.29"}], "title": "Environment"}, {"key": "crew", "items": [{"key": "roles", "text": "Remote PIC named; everyone knows their role", "regulation": "107.19, 107.49(b)"}, {"key": "conditions", "text": "Flight plan, operating conditions and hazards briefed", "regulation": "107.49(b)"}, {"key": "emergencies", "text": "Emergency and contingency plans briefed: lost link, flyaway, injury", "regulation": "107.49(b)"}, {"key": "line-of-sight", "text": "Line of sight, observer calls and yielding to aircraft agreed", "regulation": "107.31, 107.33, 107.37"}], "title": "Crew briefing"}, {"key": "risk", "items": [{"key": "mitigations", "text": "Main hazards mitigated; alternate landing area chosen"}, {"key": "risk-acceptance", "text": "The remaining risk is acceptable", "regulation": "107.19"}], "title": "Risk assessment"}, {"key": "imsafe", "items": [{"key": "illness", "text": "Illness: no symptoms that could affect flying", "regulation": "107.17"}, {"key": "medication", "text": "Medication: nothing that impairs judgment or reactions", "regulation": "107.27"}, {"key": "stress", "text": "Stress: able to focus, with no pressure to fly"}, {"key": "alcohol", "text": "Alcohol: none in the last 8 hours, and no after-effects", "regulation": "107.27, 91.17"}, {"key": "fatigue", "text": "Fatigue: rested and alert", "regulation": "107.17"}, {"key": "eating", "text": "Eating and emotion: fed, hydrated and calm"}], "title": "IMSAFE"}]', '{"airframe": {"note": "Cracked arm", "result": "fail", "answeredAt": "2027-01-05T18:00:00.000Z"}}', NULL, NULL, NULL, NULL, 'inProgress', '', NULL, NULL, '', NULL, NULL);
INSERT INTO public.sessions VALUES ('0c40decda86d1e68e64efd1003e9679896ed1f7c7b9c4e78987a99996589621d', '82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '2027-01-05 18:00:00+00', '2027-07-04 18:00:00+00');
INSERT INTO public.sessions VALUES ('2d51ccbabf2a9a5e8a10e072c648903f3d7036dfb9f3d6b258135abf9eb4b388', 'acd44306-ffe8-45c9-8749-3acf50ff025c', '2027-01-05 18:00:00+00', '2027-07-04 18:00:00+00');
INSERT INTO public.sessions VALUES ('cce1b1d058fbf65ba918e73a7642abf42d594e736bced53db589964b98714533', '8b34a8aa-1f95-4def-87e4-b44182a3e91f', '2027-01-05 18:00:00+00', '2027-07-04 18:00:00+00');
INSERT INTO public.sessions VALUES ('ae179250aa3473eb812ff25ce2c8e57ebda2684d9b45ac7dd926f205a351914a', '6865f6df-66c7-4180-8103-a4f33fceb2c5', '2027-01-05 18:00:00+00', '2027-07-04 18:00:00+00');
INSERT INTO public.support_messages VALUES ('4e010b03-cea7-4aeb-bf21-86e97f4038d7', '82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 'Question', 'How do I print?', '2027-01-05 18:00:00+00');
INSERT INTO public.sync_epochs VALUES (1, '9a176a14-2110-49b9-ba1d-c30479a87ede');
INSERT INTO public.templates VALUES ('multirotor-v1', 'multirotor', 1, '[{"key": "visual", "items": [{"key": "airframe", "text": "Airframe and landing gear undamaged, fasteners tight", "regulation": "107.15"}, {"key": "sensors", "text": "Camera, sensors and antennas clean and uncovered", "regulation": "107.15"}, {"key": "payload", "text": "Payload secure and within weight and balance limits", "regulation": "107.49(e)"}, {"key": "documents", "text": "Registration marked; certificate or TRUST proof and ID with you", "regulation": "107.7"}, {"key": "arms", "text": "Arms unfolded and locked, with no cracks", "regulation": "107.15"}, {"key": "propellers", "text": "Propellers undamaged, locked and on the right motors", "regulation": "107.15"}, {"key": "motors", "text": "Motors turn freely, with no grit or play"}], "title": "Visual inspection"}, {"key": "controls", "items": [{"key": "control-link", "text": "Control and video links strong; sticks respond correctly", "regulation": "107.49(c)"}, {"key": "navigation", "text": "GPS locked; no compass, IMU or firmware warnings", "regulation": "107.15"}, {"key": "failsafe", "text": "Home point, return altitude and lost-link action set"}, {"key": "remote-id", "text": "Remote ID broadcasting, or flying inside a FRIA", "regulation": "Part 89"}, {"key": "motor-start", "text": "All motors start together and idle smoothly"}], "title": "Controls"}, {"key": "battery", "items": [{"key": "battery-condition", "text": "Batteries latched, with no swelling, damage or unusual heat", "regulation": "107.15"}, {"key": "aircraft-power", "text": "Enough power for the whole flight plus a reserve", "regulation": "107.49(d)"}, {"key": "controller-power", "text": "Controller and display charged; low-battery alerts set", "regulation": "107.49(d)"}], "title": "Battery"}, {"key": "environment", "items": [{"key": "weather", "text": "Wind, gusts, temperature and precipitation within limits", "regulation": "107.49(a)"}, {"key": "visibility", "text": "Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds", "regulation": "107.51"}, {"key": "airspace", "text": "Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed", "regulation": "107.41, 107.47, 107.49(a)"}, {"key": "site", "text": "People, property, wires and other ground hazards located", "regulation": "107.49(a)"}, {"key": "over-people", "text": "No flight over people or moving vehicles unless the aircraft is eligible", "regulation": "107.39, 107.49(f)"}, {"key": "lighting", "text": "Sunset to sunrise: anti-collision light visible for 3 SM", "regulation": "107.29"}], "title": "Environment"}, {"key": "crew", "items": [{"key": "roles", "text": "Remote PIC named; everyone knows their role", "regulation": "107.19, 107.49(b)"}, {"key": "conditions", "text": "Flight plan, operating conditions and hazards briefed", "regulation": "107.49(b)"}, {"key": "emergencies", "text": "Emergency and contingency plans briefed: lost link, flyaway, injury", "regulation": "107.49(b)"}, {"key": "line-of-sight", "text": "Line of sight, observer calls and yielding to aircraft agreed", "regulation": "107.31, 107.33, 107.37"}], "title": "Crew briefing"}, {"key": "risk", "items": [{"key": "mitigations", "text": "Main hazards mitigated; alternate landing area chosen"}, {"key": "risk-acceptance", "text": "The remaining risk is acceptable", "regulation": "107.19"}], "title": "Risk assessment"}, {"key": "imsafe", "items": [{"key": "illness", "text": "Illness: no symptoms that could affect flying", "regulation": "107.17"}, {"key": "medication", "text": "Medication: nothing that impairs judgment or reactions", "regulation": "107.27"}, {"key": "stress", "text": "Stress: able to focus, with no pressure to fly"}, {"key": "alcohol", "text": "Alcohol: none in the last 8 hours, and no after-effects", "regulation": "107.27, 91.17"}, {"key": "fatigue", "text": "Fatigue: rested and alert", "regulation": "107.17"}, {"key": "eating", "text": "Eating and emotion: fed, hydrated and calm"}], "title": "IMSAFE"}]');
INSERT INTO public.templates VALUES ('fixedWing-v1', 'fixedWing', 1, '[{"key": "visual", "items": [{"key": "airframe", "text": "Airframe and landing gear undamaged, fasteners tight", "regulation": "107.15"}, {"key": "sensors", "text": "Camera, sensors and antennas clean and uncovered", "regulation": "107.15"}, {"key": "payload", "text": "Payload secure and within weight and balance limits", "regulation": "107.49(e)"}, {"key": "documents", "text": "Registration marked; certificate or TRUST proof and ID with you", "regulation": "107.7"}, {"key": "control-surfaces", "text": "Wings locked; control surfaces, hinges and linkages sound", "regulation": "107.15"}, {"key": "center-of-gravity", "text": "Center of gravity within range as loaded"}, {"key": "propellers", "text": "Propellers undamaged, locked and on the right motors", "regulation": "107.15"}], "title": "Visual inspection"}, {"key": "controls", "items": [{"key": "control-link", "text": "Control and video links strong; sticks respond correctly", "regulation": "107.49(c)"}, {"key": "navigation", "text": "GPS locked; no compass, IMU or firmware warnings", "regulation": "107.15"}, {"key": "failsafe", "text": "Home point, return altitude and lost-link action set"}, {"key": "remote-id", "text": "Remote ID broadcasting, or flying inside a FRIA", "regulation": "Part 89"}, {"key": "surface-travel", "text": "Control surfaces move fully and in the right direction", "regulation": "107.49(c)"}, {"key": "pitot", "text": "Pitot uncovered and unblocked; airspeed reading responds"}], "title": "Controls"}, {"key": "battery", "items": [{"key": "battery-condition", "text": "Batteries latched, with no swelling, damage or unusual heat", "regulation": "107.15"}, {"key": "aircraft-power", "text": "Enough power for the whole flight plus a reserve", "regulation": "107.49(d)"}, {"key": "controller-power", "text": "Controller and display charged; low-battery alerts set", "regulation": "107.49(d)"}], "title": "Battery"}, {"key": "environment", "items": [{"key": "weather", "text": "Wind, gusts, temperature and precipitation within limits", "regulation": "107.49(a)"}, {"key": "visibility", "text": "Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds", "regulation": "107.51"}, {"key": "airspace", "text": "Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed", "regulation": "107.41, 107.47, 107.49(a)"}, {"key": "site", "text": "People, property, wires and other ground hazards located", "regulation": "107.49(a)"}, {"key": "over-people", "text": "No flight over people or moving vehicles unless the aircraft is eligible", "regulation": "107.39, 107.49(f)"}, {"key": "lighting", "text": "Sunset to sunrise: anti-collision light visible for 3 SM", "regulation": "107.29"}, {"key": "launch", "text": "Launch path into the wind and unobstructed; launcher ready"}, {"key": "recovery", "text": "Approach and recovery area long enough and unobstructed"}], "title": "Environment"}, {"key": "crew", "items": [{"key": "roles", "text": "Remote PIC named; everyone knows their role", "regulation": "107.19, 107.49(b)"}, {"key": "conditions", "text": "Flight plan, operating conditions and hazards briefed", "regulation": "107.49(b)"}, {"key": "emergencies", "text": "Emergency and contingency plans briefed: lost link, flyaway, injury", "regulation": "107.49(b)"}, {"key": "line-of-sight", "text": "Line of sight, observer calls and yielding to aircraft agreed", "regulation": "107.31, 107.33, 107.37"}], "title": "Crew briefing"}, {"key": "risk", "items": [{"key": "mitigations", "text": "Main hazards mitigated; alternate landing area chosen"}, {"key": "risk-acceptance", "text": "The remaining risk is acceptable", "regulation": "107.19"}], "title": "Risk assessment"}, {"key": "imsafe", "items": [{"key": "illness", "text": "Illness: no symptoms that could affect flying", "regulation": "107.17"}, {"key": "medication", "text": "Medication: nothing that impairs judgment or reactions", "regulation": "107.27"}, {"key": "stress", "text": "Stress: able to focus, with no pressure to fly"}, {"key": "alcohol", "text": "Alcohol: none in the last 8 hours, and no after-effects", "regulation": "107.27, 91.17"}, {"key": "fatigue", "text": "Fatigue: rested and alert", "regulation": "107.17"}, {"key": "eating", "text": "Eating and emotion: fed, hydrated and calm"}], "title": "IMSAFE"}]');
INSERT INTO public.templates VALUES ('vtol-v1', 'vtol', 1, '[{"key": "visual", "items": [{"key": "airframe", "text": "Airframe and landing gear undamaged, fasteners tight", "regulation": "107.15"}, {"key": "sensors", "text": "Camera, sensors and antennas clean and uncovered", "regulation": "107.15"}, {"key": "payload", "text": "Payload secure and within weight and balance limits", "regulation": "107.49(e)"}, {"key": "documents", "text": "Registration marked; certificate or TRUST proof and ID with you", "regulation": "107.7"}, {"key": "control-surfaces", "text": "Wings locked; control surfaces, hinges and linkages sound", "regulation": "107.15"}, {"key": "center-of-gravity", "text": "Center of gravity within range as loaded"}, {"key": "arms", "text": "Arms unfolded and locked, with no cracks", "regulation": "107.15"}, {"key": "propellers", "text": "Propellers undamaged, locked and on the right motors", "regulation": "107.15"}, {"key": "transition-mechanism", "text": "Transition mechanism moves fully and locks", "regulation": "107.15"}], "title": "Visual inspection"}, {"key": "controls", "items": [{"key": "control-link", "text": "Control and video links strong; sticks respond correctly", "regulation": "107.49(c)"}, {"key": "navigation", "text": "GPS locked; no compass, IMU or firmware warnings", "regulation": "107.15"}, {"key": "failsafe", "text": "Home point, return altitude and lost-link action set"}, {"key": "remote-id", "text": "Remote ID broadcasting, or flying inside a FRIA", "regulation": "Part 89"}, {"key": "surface-travel", "text": "Control surfaces move fully and in the right direction", "regulation": "107.49(c)"}, {"key": "pitot", "text": "Pitot uncovered and unblocked; airspeed reading responds"}, {"key": "transition-mode", "text": "Hover mode selected; transition altitude, airspeed and abort set"}], "title": "Controls"}, {"key": "battery", "items": [{"key": "battery-condition", "text": "Batteries latched, with no swelling, damage or unusual heat", "regulation": "107.15"}, {"key": "aircraft-power", "text": "Enough power for the whole flight plus a reserve", "regulation": "107.49(d)"}, {"key": "controller-power", "text": "Controller and display charged; low-battery alerts set", "regulation": "107.49(d)"}], "title": "Battery"}, {"key": "environment", "items": [{"key": "weather", "text": "Wind, gusts, temperature and precipitation within limits", "regulation": "107.49(a)"}, {"key": "visibility", "text": "Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds", "regulation": "107.51"}, {"key": "airspace", "text": "Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed", "regulation": "107.41, 107.47, 107.49(a)"}, {"key": "site", "text": "People, property, wires and other ground hazards located", "regulation": "107.49(a)"}, {"key": "over-people", "text": "No flight over people or moving vehicles unless the aircraft is eligible", "regulation": "107.39, 107.49(f)"}, {"key": "lighting", "text": "Sunset to sunrise: anti-collision light visible for 3 SM", "regulation": "107.29"}, {"key": "transition-path", "text": "Transition paths into the wind and unobstructed"}], "title": "Environment"}, {"key": "crew", "items": [{"key": "roles", "text": "Remote PIC named; everyone knows their role", "regulation": "107.19, 107.49(b)"}, {"key": "conditions", "text": "Flight plan, operating conditions and hazards briefed", "regulation": "107.49(b)"}, {"key": "emergencies", "text": "Emergency and contingency plans briefed: lost link, flyaway, injury", "regulation": "107.49(b)"}, {"key": "line-of-sight", "text": "Line of sight, observer calls and yielding to aircraft agreed", "regulation": "107.31, 107.33, 107.37"}], "title": "Crew briefing"}, {"key": "risk", "items": [{"key": "mitigations", "text": "Main hazards mitigated; alternate landing area chosen"}, {"key": "risk-acceptance", "text": "The remaining risk is acceptable", "regulation": "107.19"}], "title": "Risk assessment"}, {"key": "imsafe", "items": [{"key": "illness", "text": "Illness: no symptoms that could affect flying", "regulation": "107.17"}, {"key": "medication", "text": "Medication: nothing that impairs judgment or reactions", "regulation": "107.27"}, {"key": "stress", "text": "Stress: able to focus, with no pressure to fly"}, {"key": "alcohol", "text": "Alcohol: none in the last 8 hours, and no after-effects", "regulation": "107.27, 91.17"}, {"key": "fatigue", "text": "Fatigue: rested and alert", "regulation": "107.17"}, {"key": "eating", "text": "Eating and emotion: fed, hydrated and calm"}], "title": "IMSAFE"}]');
INSERT INTO public.templates VALUES ('singleRotor-v1', 'singleRotor', 1, '[{"key": "visual", "items": [{"key": "airframe", "text": "Airframe and landing gear undamaged, fasteners tight", "regulation": "107.15"}, {"key": "sensors", "text": "Camera, sensors and antennas clean and uncovered", "regulation": "107.15"}, {"key": "payload", "text": "Payload secure and within weight and balance limits", "regulation": "107.49(e)"}, {"key": "documents", "text": "Registration marked; certificate or TRUST proof and ID with you", "regulation": "107.7"}, {"key": "rotor-blades", "text": "Main and tail blades undamaged, grips evenly tight", "regulation": "107.15"}, {"key": "rotor-head", "text": "Rotor head, links and main shaft secure, with no play", "regulation": "107.15"}, {"key": "tail-drive", "text": "Tail drive belt or shaft and gears sound", "regulation": "107.15"}], "title": "Visual inspection"}, {"key": "controls", "items": [{"key": "control-link", "text": "Control and video links strong; sticks respond correctly", "regulation": "107.49(c)"}, {"key": "navigation", "text": "GPS locked; no compass, IMU or firmware warnings", "regulation": "107.15"}, {"key": "failsafe", "text": "Home point, return altitude and lost-link action set"}, {"key": "remote-id", "text": "Remote ID broadcasting, or flying inside a FRIA", "regulation": "Part 89"}, {"key": "swashplate", "text": "Swashplate level; follows cyclic and collective", "regulation": "107.49(c)"}, {"key": "tail-pitch", "text": "Tail pitch and gyro correct in the right direction"}, {"key": "throttle-hold", "text": "Throttle hold works"}], "title": "Controls"}, {"key": "battery", "items": [{"key": "battery-condition", "text": "Batteries latched, with no swelling, damage or unusual heat", "regulation": "107.15"}, {"key": "aircraft-power", "text": "Enough power for the whole flight plus a reserve", "regulation": "107.49(d)"}, {"key": "controller-power", "text": "Controller and display charged; low-battery alerts set", "regulation": "107.49(d)"}], "title": "Battery"}, {"key": "environment", "items": [{"key": "weather", "text": "Wind, gusts, temperature and precipitation within limits", "regulation": "107.49(a)"}, {"key": "visibility", "text": "Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds", "regulation": "107.51"}, {"key": "airspace", "text": "Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed", "regulation": "107.41, 107.47, 107.49(a)"}, {"key": "site", "text": "People, property, wires and other ground hazards located", "regulation": "107.49(a)"}, {"key": "over-people", "text": "No flight over people or moving vehicles unless the aircraft is eligible", "regulation": "107.39, 107.49(f)"}, {"key": "lighting", "text": "Sunset to sunrise: anti-collision light visible for 3 SM", "regulation": "107.29"}], "title": "Environment"}, {"key": "crew", "items": [{"key": "roles", "text": "Remote PIC named; everyone knows their role", "regulation": "107.19, 107.49(b)"}, {"key": "conditions", "text": "Flight plan, operating conditions and hazards briefed", "regulation": "107.49(b)"}, {"key": "emergencies", "text": "Emergency and contingency plans briefed: lost link, flyaway, injury", "regulation": "107.49(b)"}, {"key": "line-of-sight", "text": "Line of sight, observer calls and yielding to aircraft agreed", "regulation": "107.31, 107.33, 107.37"}], "title": "Crew briefing"}, {"key": "risk", "items": [{"key": "mitigations", "text": "Main hazards mitigated; alternate landing area chosen"}, {"key": "risk-acceptance", "text": "The remaining risk is acceptable", "regulation": "107.19"}], "title": "Risk assessment"}, {"key": "imsafe", "items": [{"key": "illness", "text": "Illness: no symptoms that could affect flying", "regulation": "107.17"}, {"key": "medication", "text": "Medication: nothing that impairs judgment or reactions", "regulation": "107.27"}, {"key": "stress", "text": "Stress: able to focus, with no pressure to fly"}, {"key": "alcohol", "text": "Alcohol: none in the last 8 hours, and no after-effects", "regulation": "107.27, 91.17"}, {"key": "fatigue", "text": "Fatigue: rested and alert", "regulation": "107.17"}, {"key": "eating", "text": "Eating and emotion: fed, hydrated and calm"}], "title": "IMSAFE"}]');
INSERT INTO public.tombstones VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', '00000000-0000-4000-8000-000000000007', '2027-01-05 18:00:00.001+00', '373b5327-6073-4804-8328-dbbca31cb2eb', 13, 'log');
INSERT INTO public.users VALUES ('acd44306-ffe8-45c9-8749-3acf50ff025c', 'fake-pilot-4e19bad6-ac40-453f-8479-5bac443ca5c1', 'pilot-4e19bad6-ac40-453f-8479-5bac443ca5c1@example.com', 1, '2027-01-05 18:00:00+00');
INSERT INTO public.users VALUES ('8b34a8aa-1f95-4def-87e4-b44182a3e91f', 'fake-past-member', 'past-member@example.com', 2, '2027-01-05 18:00:00+00');
INSERT INTO public.users VALUES ('6865f6df-66c7-4180-8103-a4f33fceb2c5', 'fake-pilot-93c2740b-6645-47a1-ab55-6310db96d95b', 'pilot-93c2740b-6645-47a1-ab55-6310db96d95b@example.com', 0, '2027-01-05 18:00:00+00');
INSERT INTO public.users VALUES ('82c2ca21-15bb-4224-80c0-8ed9dd6fce3f', 'fake-version-1-pilot', 'version-1-pilot@example.com', 13, '2027-01-05 18:00:00+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.airspace_chunks
    ADD CONSTRAINT airspace_chunks_layer_chunk_index_pk PRIMARY KEY (layer, chunk_index);
ALTER TABLE ONLY public.airspace_data_sets
    ADD CONSTRAINT airspace_data_sets_pkey PRIMARY KEY (layer);
ALTER TABLE ONLY public.checkouts
    ADD CONSTRAINT checkouts_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.checkouts
    ADD CONSTRAINT checkouts_reference UNIQUE (reference);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_checkout_reference UNIQUE (checkout_reference);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_invite_token UNIQUE (invite_token);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_owner UNIQUE (owner_id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.custom_items
    ADD CONSTRAINT custom_items_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.deleted_account_ids
    ADD CONSTRAINT deleted_account_ids_pkey PRIMARY KEY (id_hash);
ALTER TABLE ONLY public.deleted_account_tokens
    ADD CONSTRAINT deleted_account_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.drones
    ADD CONSTRAINT drones_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.log_versions
    ADD CONSTRAINT log_versions_user_id_entry_id_change_id_pk PRIMARY KEY (user_id, entry_id, change_id);
ALTER TABLE ONLY public.logs
    ADD CONSTRAINT logs_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_company_id_user_id_pk PRIMARY KEY (company_id, user_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user UNIQUE (user_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.queued_mails
    ADD CONSTRAINT queued_mails_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_epochs
    ADD CONSTRAINT sync_epochs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_user_id_id_pk PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.upstream_request_slots
    ADD CONSTRAINT upstream_request_slots_pkey PRIMARY KEY (provider);
ALTER TABLE ONLY public.upstream_responses
    ADD CONSTRAINT upstream_responses_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_google_uid_unique UNIQUE (google_uid);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX custom_items_version ON public.custom_items USING btree (user_id, version);
CREATE INDEX drones_version ON public.drones USING btree (user_id, version);
CREATE INDEX log_versions_version ON public.log_versions USING btree (user_id, version);
CREATE INDEX logs_company ON public.logs USING btree (company_id, is_simulator, date, created_at, user_id, id) WHERE (company_id IS NOT NULL);
CREATE INDEX logs_version ON public.logs USING btree (user_id, version);
CREATE UNIQUE INDEX memberships_one_active ON public.memberships USING btree (user_id) WHERE (status = 'active'::public.membership_status);
CREATE INDEX memberships_user ON public.memberships USING btree (user_id);
CREATE INDEX profiles_version ON public.profiles USING btree (user_id, version);
CREATE INDEX queued_mails_user ON public.queued_mails USING btree (user_id);
CREATE INDEX runs_version ON public.runs USING btree (user_id, version);
CREATE INDEX sessions_user ON public.sessions USING btree (user_id);
CREATE INDEX support_messages_user ON public.support_messages USING btree (user_id);
CREATE INDEX tombstones_version ON public.tombstones USING btree (user_id, version);
ALTER TABLE ONLY public.airspace_chunks
    ADD CONSTRAINT airspace_chunks_layer_airspace_data_sets_layer_fk FOREIGN KEY (layer) REFERENCES public.airspace_data_sets(layer) ON DELETE CASCADE;
ALTER TABLE ONLY public.checkouts
    ADD CONSTRAINT checkouts_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.custom_items
    ADD CONSTRAINT custom_items_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.drones
    ADD CONSTRAINT drones_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.log_versions
    ADD CONSTRAINT log_versions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.logs
    ADD CONSTRAINT logs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.queued_mails
    ADD CONSTRAINT queued_mails_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
