from rolelane.blueprint import Blueprint

blueprint = Blueprint("resumes", __name__)
