from skydure.schemas import Id, Name, Schema


class NameRequest(Schema):
    name: Name


class WorkTeamResponse(Schema):
    id: Id
    name: str


class DirectoryMember(Schema):
    uid: Id
    display_name: str


class DirectoryResponse(Schema):
    members: list[DirectoryMember]
    work_teams: list[WorkTeamResponse]
